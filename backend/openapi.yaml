openapi: 3.0.3
info:
  title: Lintel API
  version: 1.0.0
  description: |
    Workplace access, attendance, leave, visitors and vehicles. `npm run generate` joins this
    document from backend/openapi/*.yaml.

    Dates are `YYYY-MM-DD` and wall-clock times `HH:MM`, both in the organization's time zone.
    Instants are RFC 3339. Every create carries a client-generated UUID `id`: its creator's retry
    returns the stored record, and anyone else gets 409.

    | Operation field | Meaning |
    | --- | --- |
    | `x-roles` | The caller needs one of these roles. |
    | `security: []` | No session is needed. An operation with neither field is denied. |
    | `x-max-body-bytes` | Replaces the default request body limit of 65,536 bytes. |
security:
  - bearerAuth: []

paths:
  /audit-entries:
    get:
      operationId: listAuditEntries
      tags: [audit]
      summary: List the audit log, newest first
      x-roles: [admin]
      parameters:
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/AuditCategory' }
        - name: actorId
          in: query
          schema: { type: string, format: uuid }
        - name: subjectId
          in: query
          description: The affected person, site, gate, card or request.
          schema: { type: string, format: uuid }
        - name: from
          in: query
          schema: { type: string, format: date }
        - name: to
          in: query
          description: The last date to include.
          schema: { type: string, format: date }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Email a six-digit sign-in code
      description: >-
        Error codes: invalidEmail (422), tooManyCodes (429), mailUnavailable (503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204':
          description: The code was sent, whether or not the address is known.
        default: { $ref: '#/components/responses/Problem' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a sign-in code for a session
      description: >-
        Error codes: wrongCode (422), codeExpired (422), noOrganization (403).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/renew:
    post:
      operationId: renewSession
      tags: [auth]
      summary: Extend the session to 90 days from now
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: A new token for the same session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: End the session
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '204':
          description: Every token of the session is revoked.
        default: { $ref: '#/components/responses/Problem' }

  /gates:
    get:
      operationId: listGates
      tags: [gates]
      summary: List the gates that are not archived, with their proofs
      x-roles: [admin]
      parameters:
        - name: siteId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Every gate by site, oldest first. A site has at most 100.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GateList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createGate
      tags: [gates]
      summary: Add a gate
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GateCreate' }
      responses:
        '201':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}:
    get:
      operationId: getGate
      tags: [gates]
      summary: Get a gate
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateGate
      tags: [gates]
      summary: Change a gate's name, tag or beacon
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GateUpdate' }
      responses:
        '200':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}/rotate-secret:
    post:
      operationId: rotateGateSecret
      tags: [gates]
      summary: Replace the QR secret, which invalidates printed posters
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The gate with its new qrPayload.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}/archive:
    post:
      operationId: archiveGate
      tags: [gates]
      summary: Archive a gate, keeping its history
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}/poster-link:
    post:
      operationId: createGatePosterLink
      tags: [gates]
      summary: Get a link to the printable QR poster
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedLink' }
        default: { $ref: '#/components/responses/Problem' }

  /posters/{token}:
    get:
      operationId: getGatePoster
      tags: [gates]
      summary: Show the printable QR poster
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkToken'
      responses:
        '200':
          description: The poster.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  /healthz:
    get:
      operationId: checkHealth
      tags: [health]
      summary: Check that the process serves requests
      security: []
      responses:
        '200':
          description: The process is alive.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }

  /readyz:
    get:
      operationId: checkReadiness
      tags: [health]
      summary: Check that the server can reach its database
      security: []
      responses:
        '200':
          description: The server is ready for traffic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getMe
      tags: [me]
      summary: Get the caller and their organization
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: The caller.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Problem' }

  /organization:
    patch:
      operationId: updateOrganization
      tags: [organization]
      summary: Change the organization's name or policy
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganizationUpdate' }
      responses:
        '200':
          description: The caller with the changed organization.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Problem' }

  /organization/summary:
    get:
      operationId: getOrganizationSummary
      tags: [organization]
      summary: Get the counts behind the set-up guide and the admin menu
      x-roles: [admin]
      responses:
        '200':
          description: Counts of what is active.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrganizationSummary' }
        default: { $ref: '#/components/responses/Problem' }

  /sites:
    get:
      operationId: listSites
      tags: [sites]
      summary: List the sites that are not archived, with the names of their gates
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: Every site by name. An organization has at most 500.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSite
      tags: [sites]
      summary: Add a site
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteCreate' }
      responses:
        '201':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }

  /sites/{id}:
    get:
      operationId: getSite
      tags: [sites]
      summary: Get a site
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateSite
      tags: [sites]
      summary: Change a site's name or geofence
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteUpdate' }
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }

  /sites/{id}/archive:
    post:
      operationId: archiveSite
      tags: [sites]
      summary: Archive a site and its gates, keeping their history
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }

  /users:
    get:
      operationId: listUsers
      tags: [users]
      summary: List people by name, or search their names and emails
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: roles
          in: query
          description: Only people with one of these roles.
          schema: { $ref: '#/components/schemas/Roles' }
        - name: status
          in: query
          description: Without it, everyone who is not deactivated.
          schema: { $ref: '#/components/schemas/UserStatus' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of people.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createUser
      tags: [users]
      summary: Add a person and email them an invite
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserCreate' }
      responses:
        '201':
          description: The person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /users/{id}:
    get:
      operationId: getUser
      tags: [users]
      summary: Get oneself, a direct report or, as an admin, anyone
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateUser
      tags: [users]
      summary: Edit, deactivate or reactivate a person
      description: >-
        Deactivation ends the person's sessions, revokes their card, and cancels their pending
        requests and future visits. A new email also ends their sessions, and gets an invite.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /users/{id}/invite:
    post:
      operationId: resendInvite
      tags: [users]
      summary: Email the invite again
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /directory:
    get:
      operationId: listDirectory
      tags: [users]
      summary: List or search the names of active people, to pick a host
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of names.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryPage' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor.
      allowEmptyValue: true
      schema: { type: string, maxLength: 2048 }
    Limit:
      name: limit
      in: query
      description: The page size, 50 by default.
      schema: { type: integer, minimum: 1, maximum: 200 }
    Search:
      name: search
      in: query
      description: Words to find, in any case.
      allowEmptyValue: true
      schema: { type: string, maxLength: 254 }
    LinkToken:
      name: token
      in: path
      required: true
      description: The last segment of a SignedLink's url.
      schema: { type: string, maxLength: 2048 }

  responses:
    Problem:
      description: The request failed. Responses 429 and 503 carry Retry-After.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    Problem:
      type: object
      description: An RFC 9457 problem document.
      required: [title, status, errorCode, detail, userMessage]
      properties:
        title: { type: string }
        status: { type: integer }
        errorCode: { type: string, description: A stable identifier for clients to switch on. }
        detail: { type: string, description: Technical text that names parameters and values. }
        userMessage: { type: string, description: The text that the app shows. }
        field: { type: string, description: The input that a form shows userMessage beside. }
    Role:
      type: string
      enum: [employee, supervisor, guard, admin]
      x-go-type: identity.Role
      x-go-type-import: { path: lintel/internal/identity }
    Direction:
      type: string
      enum: [in, out]
    WallClockTime:
      type: string
      description: HH:MM in the organization's time zone.
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      maxLength: 5
      example: '09:00'
    WorkWeek:
      type: array
      description: ISO weekdays, where 1 is Monday and 7 is Sunday.
      minItems: 1
      maxItems: 7
      uniqueItems: true
      items: { type: integer, format: int16, minimum: 1, maximum: 7 }
    SignedLink:
      type: object
      description: A link that opens in a browser for 5 minutes, while its issuer keeps their role.
      required: [url, expiresAt]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }

    ApprovalKind:
      type: string
      enum: [attendance, leave, visitor, vehicle]
    ApprovalStatus:
      type: string
      enum: [pending, approved, rejected, cancelled]
    Decision:
      type: string
      enum: [approved, rejected]
    ApprovalProgress:
      description: Whom a request waits on, or who decided it.
      type: object
      required: [status, waitingOn]
      properties:
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        waitingOn:
          description: Names of those who can decide now. A pending request without any has no possible approver.
          type: array
          maxItems: 10000
          items: { type: string, maxLength: 200 }
        approverId: { type: string, format: uuid }
        approverName: { type: string, maxLength: 200 }
        decidedAt: { type: string, format: date-time }
        comment: { type: string, maxLength: 500 }

    AuditCategory:
      type: string
      enum:
        - people
        - sites
        - gates
        - policy
        - cards
        - deniedScans
        - decisions
        - attendance
        - leave
        - visitors
        - vehicles
    AuditEntry:
      type: object
      required: [id, at, category, action, summary]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        category: { $ref: '#/components/schemas/AuditCategory' }
        action: { type: string, example: userDeactivated }
        summary: { type: string, example: Deactivated Daniel Kim }
        actorId: { type: string, format: uuid, description: Omitted when the server acted. }
        actorName: { type: string }
        subjectId: { type: string, format: uuid }
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AuditEntry' }
        nextCursor: { type: string }

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254, example: asha@example.com }
    SignInRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254, example: asha@example.com }
        code: { type: string, maxLength: 16, description: Spaces and dashes are ignored. }
    Session:
      type: object
      required: [token, expiresAt]
      properties:
        token:
          { type: string, description: "A JWT with the claims sub (the user's ID), iat and exp." }
        expiresAt: { type: string, format: date-time }

    Gate:
      type: object
      required: [id, siteId, siteName, name, qrPayload, archived]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        name: { type: string }
        qrPayload: { type: string, description: 'lintel:gate:<gate ID>:<HMAC signature>' }
        qrRotatedAt: { type: string, format: date-time }
        nfcTagId: { type: string, description: Upper-case hexadecimal without separators. }
        beaconUuid: { type: string, format: uuid }
        beaconMajor: { type: integer }
        beaconMinor: { type: integer }
        archived: { type: boolean }
    GateList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Gate' }
    GateCreate:
      type: object
      description: The three beacon fields are given together or not at all.
      required: [id, siteId, name]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        name: { type: string, maxLength: 120 }
        nfcTagId:
          type: string
          description: 4 to 10 hexadecimal bytes in any case, with or without separators.
          maxLength: 64
          example: '04:A2:24:5B:6C:80:01'
        beaconUuid: { type: string, format: uuid }
        beaconMajor: { type: integer, minimum: 0, maximum: 65535 }
        beaconMinor: { type: integer, minimum: 0, maximum: 65535 }
    GateUpdate:
      type: object
      description: Omitted fields keep their values, and null removes the tag or the beacon.
      properties:
        name: { type: string, maxLength: 120 }
        nfcTagId:
          type: string
          description: 4 to 10 hexadecimal bytes in any case, with or without separators.
          maxLength: 64
          example: '04:A2:24:5B:6C:80:01'
          nullable: true
        beaconUuid: { type: string, format: uuid, nullable: true }
        beaconMajor: { type: integer, minimum: 0, maximum: 65535, nullable: true }
        beaconMinor: { type: integer, minimum: 0, maximum: 65535, nullable: true }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }

    Me:
      type: object
      required: [user, organization, serverTime]
      properties:
        user: { $ref: '#/components/schemas/User' }
        organization: { $ref: '#/components/schemas/Organization' }
        serverTime: { type: string, format: date-time }
    Organization:
      type: object
      required:
        - id
        - name
        - timezone
        - autoPunchOutHours
        - geofenceRequired
        - standardDayMinutes
        - retentionDays
        - workWeek
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string, description: An IANA time zone name. }
        autoPunchOutHours: { type: integer }
        geofenceRequired: { type: boolean }
        standardDayMinutes: { type: integer, description: What a mark without times counts. }
        retentionDays:
          type: integer
          description: Visitor photos and punch coordinates are erased after this many days.
        workWeek: { $ref: '#/components/schemas/WorkWeek' }
    OrganizationUpdate:
      type: object
      description: Omitted fields keep their values.
      properties:
        name: { type: string, maxLength: 120 }
        timezone: { type: string, maxLength: 64, example: Europe/Berlin }
        autoPunchOutHours: { type: integer, minimum: 1, maximum: 24 }
        geofenceRequired: { type: boolean }
        standardDayMinutes: { type: integer, minimum: 30, maximum: 1440 }
        retentionDays: { type: integer, minimum: 1, maximum: 3650 }
        workWeek: { $ref: '#/components/schemas/WorkWeek' }
    OrganizationSummary:
      type: object
      required: [siteCount, gateCount, userCount, cardCount]
      properties:
        siteCount: { type: integer }
        gateCount: { type: integer }
        userCount: { type: integer }
        cardCount: { type: integer }

    Site:
      type: object
      required: [id, name, lat, lng, radiusM, archived, gates]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        radiusM: { type: integer }
        archived: { type: boolean }
        gates:
          type: array
          items: { $ref: '#/components/schemas/SiteGate' }
    SiteGate:
      type: object
      description: What every role may know about a gate.
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    SiteList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Site' }
    SiteCreate:
      type: object
      required: [id, name, lat, lng]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 120 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM: { type: integer, minimum: 10, maximum: 5000, description: 150 by default. }
    SiteUpdate:
      type: object
      description: Omitted fields keep their values.
      properties:
        name: { type: string, maxLength: 120 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM: { type: integer, minimum: 10, maximum: 5000 }

    Roles:
      type: array
      minItems: 1
      maxItems: 4
      uniqueItems: true
      items: { $ref: '#/components/schemas/Role' }
    UserStatus:
      type: string
      description: A person is invited until their first sign-in.
      enum: [invited, active, deactivated]
    GuardSiteIds:
      type: array
      description: The sites at which a guard acts. Empty without the guard role.
      maxItems: 500
      items: { type: string, format: uuid }
    User:
      type: object
      required: [id, fullName, email, roles, reportingHeadId, siteIds, active, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        email: { type: string }
        roles: { $ref: '#/components/schemas/Roles' }
        reportingHeadId: { type: string, format: uuid, nullable: true }
        reportingHeadName: { type: string }
        siteIds: { $ref: '#/components/schemas/GuardSiteIds' }
        workWeek: { $ref: '#/components/schemas/WorkWeek' }
        active: { type: boolean }
        status: { $ref: '#/components/schemas/UserStatus' }
        invitedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    UserPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/User' }
        nextCursor: { type: string }
    UserCreate:
      type: object
      required: [id, fullName, email, roles]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string, maxLength: 120 }
        email: { type: string, maxLength: 254, example: asha@example.com }
        roles: { $ref: '#/components/schemas/Roles' }
        reportingHeadId: { type: string, format: uuid, nullable: true }
        siteIds: { $ref: '#/components/schemas/GuardSiteIds' }
        workWeek: { $ref: '#/components/schemas/WorkWeek' }
    UserUpdate:
      type: object
      description: Omitted fields keep their values.
      properties:
        fullName: { type: string, maxLength: 120 }
        email: { type: string, maxLength: 254, example: asha@example.com }
        roles: { $ref: '#/components/schemas/Roles' }
        reportingHeadId: { type: string, format: uuid, nullable: true }
        siteIds: { $ref: '#/components/schemas/GuardSiteIds' }
        workWeek:
          description: Null follows the organization's work week.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/WorkWeek' }]
        active: { type: boolean }
    DirectoryEntry:
      type: object
      required: [id, fullName]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
    DirectoryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DirectoryEntry' }
        nextCursor: { type: string }
