version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errname
    - errorlint
    - misspell
    - nilerr
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        echo:
          files: ['!**/internal/httpapi/**']
          deny:
            - pkg: github.com/labstack/echo
              desc: only httpapi imports Echo
        production:
          files:
            ['**/cmd/**', '**/internal/**', '!**/internal/apitest/**', '!$test']
          deny:
            - pkg: tillbook/server/dev
              desc: production code doesn't import the stand-ins
  exclusions:
    generated: strict
    presets: [comments, std-error-handling]
formatters:
  enable: [gofmt]
