package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

const largeBodyBytes = 16 << 10

// Body is a JSON object.
type Body map[string]any

// Client calls a server as one user. It may be used from several goroutines.
type Client struct {
	ID    uuid.UUID
	Name  string
	Email string
	Token string

	t          testing.TB
	baseURL    string
	header     http.Header
	httpClient *http.Client
}

// NewClient returns a signed-out client of the server at baseURL.
func NewClient(t testing.TB, baseURL string) *Client {
	// An idle connection that never carried a request would delay the server's shutdown.
	httpClient := &http.Client{Transport: &http.Transport{DisableKeepAlives: true, ExpectContinueTimeout: time.Minute}}
	return &Client{t: t, baseURL: baseURL, header: http.Header{}, httpClient: httpClient}
}

// WithHeader returns a copy of the client that also sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// WithToken returns a copy of the client that sends token.
func (c *Client) WithToken(token string) *Client {
	clone := *c
	clone.Token = token
	return &clone
}

// WithURL returns a copy of the client that calls another instance, at baseURL.
func (c *Client) WithURL(baseURL string) *Client {
	clone := *c
	clone.baseURL = baseURL
	return &clone
}

// WithTest returns a copy of the client that reports its failures to the subtest t.
func (c *Client) WithTest(t testing.TB) *Client {
	clone := *c
	clone.t = t
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Upload posts content as the multipart field "file".
func (c *Client) Upload(path, fileName string, content []byte) *Response {
	c.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, writer.Close())
	return c.WithHeader("Content-Type", writer.FormDataContentType()).Post(path, body.Bytes())
}

// Send sends body as JSON. A []byte is sent as it is, and an io.Reader without a Content-Length.
func (c *Client) Send(method, path string, body any) *Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	require.NoError(c.t, err)
	return response
}

// TrySend is Send for a test that expects the connection to fail.
func (c *Client) TrySend(method, path string, body any) (*Response, error) {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, c.encodeBody(body))
	require.NoError(c.t, err)
	request.Header = c.header.Clone()
	if body != nil && request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", "application/json")
	}
	// A server that refuses a large body closes the connection, which would race with writing that body.
	if request.ContentLength > largeBodyBytes {
		request.Header.Set("Expect", "100-continue")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer httpResponse.Body.Close()
	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: c.t}
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return nil, err
	}
	response.requireContract(request)
	return response, nil
}

func (c *Client) encodeBody(body any) io.Reader {
	switch body := body.(type) {
	case nil:
		return nil
	case []byte:
		return bytes.NewReader(body)
	case io.Reader:
		return io.MultiReader(body)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(c.t, err)
		return bytes.NewReader(encoded)
	}
}
