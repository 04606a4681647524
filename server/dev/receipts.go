package main

import (
	"fmt"
	"net/http/httptest"
	"os"
	"path/filepath"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

// startReceiptStore starts an S3 stand-in in the user's cache directory. The development database
// outlives the process, so the receipts that it refers to must too.
func startReceiptStore() (*httptest.Server, error) {
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return nil, err
	}
	files, err := s3afero.FsPath(filepath.Join(cacheDirectory, "tillbook-dev"), s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open the receipt directory: %w", err)
	}
	backend, err := s3afero.MultiBucket(files, s3afero.MultiFsFlags(s3afero.FsPathCreateAll))
	if err != nil {
		return nil, fmt.Errorf("start the S3 stand-in: %w", err)
	}
	return httptest.NewServer(gofakes3.New(backend).Server()), nil
}
