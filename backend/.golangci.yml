version: '2'

run:
  build-tags: [faults]

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - gocognit
    - gocritic
    - intrange
    - misspell
    - modernize
    - nilerr
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - unconvert
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        # Only the packages that span several features import these.
        features:
          list-mode: lax
          files:
            - '**/internal/**'
            - '!$test'
            - '!**/internal/{application,dashboard,decision,httpapi,servertest}/**'
          deny:
            - pkg: lintel/internal/auth$
            - pkg: lintel/internal/dashboard$
            - pkg: lintel/internal/decision$
            - pkg: lintel/internal/gate$
            - pkg: lintel/internal/leave$
            - pkg: lintel/internal/organization$
            - pkg: lintel/internal/site$
            - pkg: lintel/internal/timesheet$
            - pkg: lintel/internal/user$
            - pkg: lintel/internal/vehicle$
            - pkg: lintel/internal/visitor$
        # Among features, only user imports card.
        card:
          list-mode: lax
          files:
            - '**/internal/**'
            - '!$test'
            - '!**/internal/{application,dashboard,decision,httpapi,servertest,user}/**'
          deny:
            - pkg: lintel/internal/card$
        # Among features, only card, leave and timesheet import attendance.
        attendance:
          list-mode: lax
          files:
            - '**/internal/**'
            - '!$test'
            - '!**/internal/{application,dashboard,decision,httpapi,servertest,card,leave,timesheet}/**'
          deny:
            - pkg: lintel/internal/attendance$
    gocognit:
      min-complexity: 25
    nolintlint:
      require-explanation: true
      require-specific: true
    testifylint:
      # Leave is counted in halves, which float64 represents exactly.
      disable: [float-compare]
  exclusions:
    generated: strict

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [lintel]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
