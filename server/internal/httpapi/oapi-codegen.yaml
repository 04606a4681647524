package: httpapi
output: server.gen.go
generate:
  echo-server: true
  strict-server: true
additional-imports:
  - package: tillbook/server/api
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # These need the raw connection or the request's headers, which a strict handler doesn't get.
  exclude-operation-ids: [openWebSocket, validateCache]
