package spreadsheet

import (
	"bufio"
	"io"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"tillbook/server/internal/tempfile"
)

var newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// decodeText decodes UTF-8, or UTF-16 with a BOM, from the start of file. Any other byte becomes U+FFFD.
func decodeText(file *tempfile.File) io.Reader {
	decoded := transform.NewReader(io.NewSectionReader(file, 0, file.Size()), unicode.BOMOverride(unicode.UTF8BOM.NewDecoder()))
	return newlineReader{bufio.NewReader(decoded)}
}

// newlineReader converts CRLF and CR to LF. encoding/csv doesn't end a row at a lone CR.
type newlineReader struct {
	source *bufio.Reader
}

func (r newlineReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	text := string(buffer[:byteCount])
	// A CRLF that spans two reads keeps only its LF.
	if next, _ := r.source.Peek(1); string(next) == "\n" {
		text = strings.TrimSuffix(text, "\r")
	}
	return copy(buffer, newlineReplacer.Replace(text)), err
}
