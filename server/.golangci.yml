version: '2'
run:
  allow-parallel-runners: true
linters:
  enable: [bodyclose, errorlint, misspell, modernize, nilnil, unconvert]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
