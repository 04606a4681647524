package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"

	"tillbook/server/internal/apperror"
	"tillbook/server/internal/tempfile"
)

const maxUploadHeaderBytes = maxUploadBytes - maxFileBytes

type uploadLimitKey struct{}

// limitUploadHeaders returns a copy of request whose body ends at maxUploadHeaderBytes, until findFilePart lifts
// that limit. mime/multipart would hold 10 MB of headers in memory.
func limitUploadHeaders(request *http.Request) *http.Request {
	body := &io.LimitedReader{R: request.Body, N: maxUploadHeaderBytes}
	request = request.WithContext(context.WithValue(request.Context(), uploadLimitKey{}, body))
	request.Body = io.NopCloser(body)
	return request
}

func findFilePart(ctx context.Context, body *multipart.Reader) (*multipart.Part, error) {
	limit := ctx.Value(uploadLimitKey{}).(*io.LimitedReader)
	for {
		part, err := body.NextPart()
		switch {
		case limit.N == 0:
			return nil, apperror.TooLarge(fmt.Sprintf("at most %d bytes may precede the content of file", maxUploadHeaderBytes))
		case err != nil:
			return nil, describeUploadError(err)
		case part.FormName() == "file":
			limit.N = maxUploadBytes
			return part, nil
		}
	}
}

// receiveFile copies the multipart field "file" to a temporary file, which the caller closes.
func receiveFile(ctx context.Context, body *multipart.Reader) (*tempfile.File, error) {
	part, err := findFilePart(ctx, body)
	if err != nil {
		return nil, err
	}
	file, err := tempfile.Write(func(output io.Writer) error {
		_, err := io.Copy(output, http.MaxBytesReader(nil, part, maxFileBytes))
		return err
	})
	if err != nil {
		return nil, describeUploadError(err)
	}
	return file, nil
}

func describeUploadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return apperror.Unavailable("the server can't write to its temporary directory", err)
	}
	return apperror.BadRequest("file", "the body must be complete multipart/form-data with a field named file")
}
