#!/usr/bin/env bash
# Lints the Go code, and fails on unreachable functions.
set -euo pipefail
cd "$(dirname "$0")/.."

# The cache is keyed by file content but stores absolute paths. In the default per-user cache, a
# second checkout gets findings for the first one's files, generated code included.
export GOLANGCI_LINT_CACHE=$PWD/node_modules/.cache/golangci-lint

cd backend
golangci-lint run --allow-parallel-runners

# deadcode exits with 0 whatever it finds.
unreachable_functions=$(go tool -modfile=tools/go.mod deadcode -test -tags faults ./...)
if [ -n "$unreachable_functions" ]; then
  echo "$unreachable_functions" >&2
  exit 1
fi
