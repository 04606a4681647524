package api

import (
	"encoding/json"
	"io"

	gojson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec writes responses with go-json, which takes half the time of encoding/json. Requests stay with encoding/json.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return gojson.NewEncoder(writer).Encode(value)
}

func (jsonCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
