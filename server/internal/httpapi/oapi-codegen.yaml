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
  # A WebSocket upgrade needs the raw connection, which a strict handler doesn't get.
  exclude-operation-ids: [openWebSocket]
