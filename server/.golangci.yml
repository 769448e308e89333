version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - nilerr
    - nolintlint
    - revive
    - rowserrcheck
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usetesting
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    testifylint:
      # The test client runs in goroutines, where require must not be called.
      disable: [require-error]
    thelper:
      test:
        begin: false
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      # openapi.yaml documents the methods of the generated server interface.
      - path: internal/httpapi/
        text: exported method Handlers\.
      # Box sizes are checked against the file size before each conversion.
      - path: internal/media/probe/movie\.go
        text: G115
      # Tests run commands, read temporary paths and use seeded random numbers.
      - path: (_test\.go|internal/test|benchmark/)
        linters: [gosec]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [throughline/server]
