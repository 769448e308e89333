package: api
generate:
  models: true
  gin-server: true
  strict-server: true
output-options:
  # These routes stream or upgrade the connection, so they are plain handlers.
  exclude-tags: [transport]
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
