version: '2'

run:
  build-tags: [faults]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [tillsight]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - gocritic
    - modernize
    - nilerr
    - nolintlint
    - sloglint
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  exclusions:
    presets: [std-error-handling]
  settings:
    forbidigo:
      forbid:
        - pattern: ^time\.Sleep$
          msg: wait for a condition, or inject the clock
    nolintlint:
      require-explanation: true
      require-specific: true
    # Imports point one way: cmd, dev -> app -> httpapi -> capability packages -> postgres.
    depguard:
      rules:
        production:
          files:
            - '${base-path}/cmd/**'
            - '${base-path}/internal/**'
            - '!$test'
            - '!**/internal/testutil/**'
            - '!**/postgrestest/**'
          deny:
            - { pkg: tillsight/dev, desc: production code contains no development code }
            - { pkg: tillsight/internal/testutil, desc: production code contains no test code }
            - { pkg: tillsight/internal/postgres/postgrestest, desc: production code contains no test code }
            - { pkg: github.com/alicebob/miniredis, desc: production code contains no fake }
            - { pkg: github.com/johannesboyne/gofakes3, desc: production code contains no fake }
        below-app:
          files: ['${base-path}/internal/**', '!$test', '!**/internal/testutil/**']
          deny:
            - { pkg: tillsight/internal/app, desc: only entry points and tests import app }
        below-httpapi:
          files: ['${base-path}/internal/**', '!$test', '!**/internal/app/**']
          deny:
            - { pkg: tillsight/internal/httpapi, desc: only app imports httpapi }
        postgres:
          files: ['**/internal/postgres/*.go', '!$test']
          deny:
            - { pkg: tillsight/internal, desc: postgres is the lowest layer }

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
