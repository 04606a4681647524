package httpapi

import (
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v4"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
)

const operationKey = "operation"

// operation is what the middleware needs to know about one route of the contract.
type operation struct {
	route           *routers.Route
	isPublic        bool
	isUpload        bool
	isDownload      bool
	isPaged         bool
	hasJSONResponse bool
}

// operationTable maps a method and an Echo path, such as "GET /orders/:id", to its operation.
type operationTable map[string]operation

func loadOperations() (operationTable, error) {
	sharedSpec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	// authenticate enforces the security requirement. To check it again, the validator would read each body into memory.
	spec := *sharedSpec
	spec.Security = nil
	toEchoPath := strings.NewReplacer("{", ":", "}", "")
	table := operationTable{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			success := definition.Responses.Status(http.StatusOK)
			table[method+" "+toEchoPath.Replace(path)] = operation{
				route:           &routers.Route{Spec: &spec, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				isPublic:        definition.Security != nil && len(*definition.Security) == 0,
				isUpload:        definition.RequestBody != nil && !hasJSON(definition.RequestBody.Value.Content),
				isDownload:      success != nil && !hasJSON(success.Value.Content),
				isPaged:         definition.Parameters.GetByInAndName(openapi3.ParameterInQuery, "limit") != nil,
				hasJSONResponse: success != nil && hasJSON(success.Value.Content),
			}
		}
	}
	return table, nil
}

func hasJSON(content openapi3.Content) bool {
	return content[echo.MIMEApplicationJSON] != nil
}

// matchOperation refuses a request that is not in the contract, so later middleware can rely on getOperation.
func (t operationTable) matchOperation(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		matched, ok := t[c.Request().Method+" "+c.Path()]
		if !ok {
			return apperror.NotFound("route")
		}
		c.Set(operationKey, matched)
		return next(c)
	}
}

func getOperation(c echo.Context) operation {
	matched, _ := c.Get(operationKey).(operation)
	return matched
}
