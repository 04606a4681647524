// Package api holds the OpenAPI contract and the request and response types generated from it.
package api

import (
	_ "embed"
	"errors"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"
	"github.com/shopspring/decimal"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

const minDateYear = 1900

//go:embed openapi.yaml
var document []byte

// LoadSpec returns the parsed contract. Callers share the result and must not modify it.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(document)
})

// The libraries take these settings per process.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
	decimal.MarshalJSONWithoutQuotes = true
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(`^(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate))
}

func validateDate(value string) error {
	date, err := time.Parse(time.DateOnly, value)
	if err != nil || date.Year() < minDateYear {
		return errors.New("must be a YYYY-MM-DD date from 1900 onward")
	}
	return nil
}
