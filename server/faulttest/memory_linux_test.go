package faulttest

import (
	"archive/zip"
	"bufio"
	"bytes"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

const (
	mebibyte = 1 << 20
	// maxGrowthMiB is the most that a test's requests may add to the peak resident size of an instance.
	maxGrowthMiB     = 32
	oversizedBodyMiB = 512
)

var peakMemoryPattern = regexp.MustCompile(`VmHWM:\s*(\d+) kB`)

func (i *instance) readPeakMemoryMiB(t *testing.T) int {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", i.Process.Pid))
	require.NoError(t, err)
	kibibytes, err := strconv.Atoi(string(peakMemoryPattern.FindSubmatch(status)[1]))
	require.NoError(t, err)
	return kibibytes >> 10
}

// assertBoundedMemory calls sendRequests with the URL of a new instance, whose peak must grow by less than maxGrowthMiB.
func assertBoundedMemory(t *testing.T, server *apitest.Server, sendRequests func(url string)) {
	t.Helper()
	measured := startInstance(t, server.Variables)
	initialPeakMiB := measured.readPeakMemoryMiB(t)

	sendRequests(measured.URL)

	peakMiB := measured.readPeakMemoryMiB(t)
	t.Logf("the peak went from %d to %d MiB", initialPeakMiB, peakMiB)
	assert.Less(t, peakMiB-initialPeakMiB, maxGrowthMiB)
}

type oversizedRequest struct {
	url, token, contentType string
	// bodyPrefix precedes oversizedBodyMiB of padding.
	bodyPrefix       string
	hasContentLength bool
}

// getStatus reads the response while it writes the body. http.Client may return the failed write instead.
func (r oversizedRequest) getStatus(t *testing.T) int {
	padding := bytes.Repeat([]byte("x"), mebibyte)
	bodyParts := []io.Reader{strings.NewReader(r.bodyPrefix)}
	for range oversizedBodyMiB {
		bodyParts = append(bodyParts, bytes.NewReader(padding))
	}
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, r.url, io.MultiReader(bodyParts...))
	require.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + r.token}, "Content-Type": {r.contentType}}
	if r.hasContentLength {
		request.ContentLength = int64(len(r.bodyPrefix) + oversizedBodyMiB*mebibyte)
	}

	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", request.Host)
	require.NoError(t, err)
	defer connection.Close()
	go func() { _ = request.Write(connection) }()
	response, err := http.ReadResponse(bufio.NewReader(connection), request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestOversizedBodyIsRefusedInBoundedMemory(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	receiptPath := "/expenses/" + s.CreateExpense(s.Rep, api.ExpenseStatusDraft).ID.String() + "/receipt"
	const multipartType, partHeader = "multipart/form-data; boundary=b", "--b\r\nContent-Disposition: form-data; name="

	assertBoundedMemory(t, s.Server, func(url string) {
		requestsByName := map[string]oversizedRequest{
			"sign-in":     {url: url + "/auth/login", contentType: "application/json", bodyPrefix: `{"email":"`},
			"order":       {url: url + "/orders", token: s.Rep.Token, contentType: "application/json", bodyPrefix: `{"note":"`},
			"receipt":     {url: url + receiptPath, token: s.Rep.Token, contentType: multipartType, bodyPrefix: partHeader + "file\r\n\r\n"},
			"other field": {url: url + receiptPath, token: s.Rep.Token, contentType: multipartType, bodyPrefix: partHeader + "other\r\n\r\n"},
			"part header": {url: url + receiptPath, token: s.Rep.Token, contentType: multipartType, bodyPrefix: partHeader},
			"import":      {url: url + "/imports/dealers", token: s.Admin.Token, contentType: multipartType, bodyPrefix: partHeader + "file\r\n\r\n"},
		}
		for name, request := range requestsByName {
			for _, request.hasContentLength = range []bool{true, false} {
				assert.Equal(t, http.StatusRequestEntityTooLarge, request.getStatus(t), "%s, Content-Length: %t", name, request.hasContentLength)
			}
		}
	})
}

func TestSimultaneousLargestReceiptsPassInBoundedMemory(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	const uploadCount = 6
	receipt := append([]byte(pngReceipt), make([]byte, 10*mebibyte-len(pngReceipt))...)

	assertBoundedMemory(t, s.Server, func(url string) {
		statusCounts := apitest.CountConcurrentStatuses(uploadCount, func(int) *apitest.Response {
			path := "/expenses/" + s.CreateExpense(s.Rep, api.ExpenseStatusDraft).ID.String() + "/receipt"
			s.Rep.WithURL(url).Upload(path, "receipt.jpg", receipt)
			return s.Rep.WithURL(url).Get(path)
		})

		assert.Equal(t, map[int]int{http.StatusOK: uploadCount}, statusCounts)
	})
}

// buildZipBomb returns a small archive that unpacks to less than the limit for a workbook, and to more than maxGrowthMiB.
func buildZipBomb(t *testing.T) []byte {
	const unpackedMiB = 40
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	part, err := archive.Create("xl/calcChain.xml")
	require.NoError(t, err)
	_, err = part.Write(bytes.Repeat([]byte("<c/>"), unpackedMiB*mebibyte/len("<c/>")))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.Bytes()
}

// understateSize returns a copy of a one-part archive that declares 1,000 bytes for that part.
func understateSize(t *testing.T, content []byte) []byte {
	original, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	original.File[0].UncompressedSize64 = 1000
	var altered bytes.Buffer
	archive := zip.NewWriter(&altered)
	require.NoError(t, archive.Copy(original.File[0]))
	require.NoError(t, archive.Close())
	return altered.Bytes()
}

func TestZipBombIsRefusedInBoundedMemory(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	bomb := buildZipBomb(t)

	assertBoundedMemory(t, server, func(url string) {
		server.Superadmin.WithURL(url).Upload("/imports/dealers", "dealers.xlsx", bomb).RequireError(http.StatusRequestEntityTooLarge, "too_large")
	})
}

func TestImportThatExpandsWhenParsedIsRefusedInBoundedMemory(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	filesByExpectedError := map[string][]byte{
		"damaged":  understateSize(t, buildZipBomb(t)),
		"too long": bytes.Repeat([]byte(","), 10*mebibyte),
	}

	assertBoundedMemory(t, server, func(url string) {
		for expectedError, content := range filesByExpectedError {
			result := apitest.Decode[api.ImportResult](server.Superadmin.WithURL(url).Upload("/imports/dealers", "dealers", content), http.StatusOK)

			require.Len(t, result.Errors, 1)
			assert.Contains(t, result.Errors[0].Message, expectedError)
		}
	})
}

func TestLargestImportPassesInBoundedMemory(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	const rowCount = 50_000
	content := []byte("Name,Region,Phone\n")
	for index := range rowCount {
		content = fmt.Appendf(content, "Krishi Seva Kendra %[1]d,Nashik,+91 55501 %05[1]d\n", index)
	}

	assertBoundedMemory(t, server, func(url string) {
		result := apitest.Decode[api.ImportResult](server.Superadmin.WithURL(url).Upload("/imports/dealers", "dealers.csv", content), http.StatusOK)

		assert.Equal(t, rowCount, result.CreatedCount)
	})
}
