// Package tempfile keeps uploads and exports in TMPDIR, so that their size costs no memory.
package tempfile

import (
	"errors"
	"fmt"
	"io"
	"os"
)

// File is a finished temporary file, open for reading from its start. Close deletes it.
type File struct {
	*io.SectionReader
	file *os.File
}

// Write returns a file with the content that fill writes.
func Write(fill func(io.Writer) error) (*File, error) {
	file, err := os.CreateTemp("", "tillbook-")
	if err != nil {
		return nil, fmt.Errorf("create a temporary file: %w", err)
	}
	written := &File{file: file}
	if err := fill(file); err != nil {
		return nil, errors.Join(err, written.Close())
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, written.Close())
	}
	written.SectionReader = io.NewSectionReader(file, 0, info.Size())
	return written, nil
}

// GetPath returns the path of the file, for a library that opens it by name.
func (f *File) GetPath() string {
	return f.file.Name()
}

// Close closes and deletes the file.
func (f *File) Close() error {
	return errors.Join(f.file.Close(), os.Remove(f.file.Name()))
}
