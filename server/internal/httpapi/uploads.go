package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"

	"tillbook/server/internal/apperror"
)

// readUploadedFile returns the content of the multipart field "file".
func readUploadedFile(body *multipart.Reader) ([]byte, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, describeUploadError(err)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(io.LimitReader(part, maxFileBytes+1))
		if err != nil {
			return nil, describeUploadError(err)
		}
		if len(content) > maxFileBytes {
			return nil, apperror.TooLarge(fmt.Sprintf("file must have at most %d bytes", maxFileBytes))
		}
		return content, nil
	}
}

func describeUploadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	return apperror.BadRequest("file", "the body must be complete multipart/form-data with a field named file")
}
