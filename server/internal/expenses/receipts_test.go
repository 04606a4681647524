package expenses_test

import (
	"strings"
	"testing"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
	"tillbook/server/internal/storage"
)

const (
	jpegImage = "\xff\xd8\xff\xe0 first receipt"
	pngImage  = "\x89PNG\r\n\x1a\n second receipt"
	webpImage = "RIFF\x00\x00\x00\x00WEBPVP8 third receipt"
)

func uploadReceipt(client *apitest.Client, expense api.Expense, content string) *apitest.Response {
	return client.Upload(getPath(expense)+"/receipt", "receipt.jpg", []byte(content))
}

func attachReceipt(client *apitest.Client, expense api.Expense, content string) (receiptURL string) {
	return apitest.Decode[api.Receipt](uploadReceipt(client, expense, content), 200).ReceiptURL
}

func countObjects(t *testing.T, s *apitest.Supplier, expense api.Expense) int {
	t.Helper()
	output, err := storage.NewClient(s.Config.S3).ListObjectsV2(t.Context(), &s3.ListObjectsV2Input{
		Bucket: &s.Config.S3.Bucket,
		Prefix: new("receipts/" + expense.ID.String() + "/"),
	})
	require.NoError(t, err)
	return len(output.Contents)
}

func TestReceiptIsServedWithTheTypeOfItsBytes(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	for contentType, content := range map[string]string{"image/jpeg": jpegImage, "image/png": pngImage, "image/webp": webpImage} {
		response := s.Rep.Get(attachReceipt(s.Rep, s.CreateExpense(s.Rep, "draft"), content))

		assert.Equal(t, contentType, response.Header.Get("Content-Type"))
		assert.Equal(t, content, string(response.Body))
	}
}

func TestOtherFilesAreRefusedWhateverTheirName(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	expense := s.CreateExpense(s.Rep, "draft")

	for _, content := range []string{"", "%PDF-1.7", "<html></html>", "\x00\x00\x00\x18ftypheic"} {
		uploadReceipt(s.Rep, expense, content).RequireError(422, "unsupported_file")
	}

	assert.Zero(t, countObjects(t, s, expense))
}

func TestReceiptIsLimitedToTenMegabytes(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	expense := s.CreateExpense(s.Rep, "draft")
	largestImage := jpegImage + strings.Repeat("x", 10<<20-len(jpegImage))

	uploadReceipt(s.Rep, expense, largestImage+"x").RequireError(413, "too_large")
	uploadReceipt(s.Rep, expense, largestImage).RequireStatus(200)
}

func TestTruncatedUploadIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	client := s.Rep.WithHeader("Content-Type", "multipart/form-data; boundary=b")
	truncatedBody := "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n" + jpegImage

	client.Post(getPath(s.CreateExpense(s.Rep, "draft"))+"/receipt", []byte(truncatedBody)).RequireFieldError(400, "file")
}

func TestReceiptIsVisibleToItsCreatorAndAdmins(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	receiptURL := attachReceipt(s.Rep, s.CreateExpense(s.Rep, "submitted"), jpegImage)

	s.Admin.Get(receiptURL).RequireStatus(200)
	s.NewAnonymousClient().Get(receiptURL).RequireStatus(401)
	for _, client := range []*apitest.Client{s.OtherRep, s.DealerUser, s.Factory} {
		client.Get(receiptURL).RequireError(404, "not_found")
	}
}

func TestOnlyTheCreatorAttachesAReceipt(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	expense := s.CreateExpense(s.Rep, "submitted")

	uploadReceipt(s.OtherRep, expense, jpegImage).RequireError(404, "not_found")
	uploadReceipt(s.Admin, expense, jpegImage).RequireError(403, "forbidden")
}

func TestFirstReceiptIsAcceptedAfterApprovalAndNeverReplaced(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	approved := s.CreateExpense(s.Rep, "approved")

	receiptURL := attachReceipt(s.Rep, approved, jpegImage)
	uploadReceipt(s.Rep, approved, pngImage).RequireError(409, "stale_record")

	expense := apitest.Decode[api.Expense](s.Rep.Get(getPath(approved)), 200)
	assert.Equal(t, receiptURL, *expense.ReceiptURL)
	assert.Equal(t, approved.Version+1, expense.Version)
}

func TestReplacementOnADraftChangesTheURLAndDeletesTheOldFile(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateExpense(s.Rep, "draft")
	firstURL := attachReceipt(s.Rep, draft, jpegImage)

	secondURL := attachReceipt(s.Rep, draft, pngImage)

	assert.NotEqual(t, firstURL, secondURL)
	assert.Equal(t, pngImage, string(s.Rep.Get(secondURL).Body))
	assert.Equal(t, 1, countObjects(t, s, draft))
}

func TestEditingADraftKeepsItsReceipt(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateExpense(s.Rep, "draft")
	receiptURL := attachReceipt(s.Rep, draft, jpegImage)

	expense := apitest.Decode[api.Expense](s.Rep.Put(getPath(draft), s.BuildExpense()), 200)

	assert.Equal(t, receiptURL, *expense.ReceiptURL)
}

func TestDeletingADraftDeletesItsFile(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateExpense(s.Rep, "draft")
	attachReceipt(s.Rep, draft, jpegImage)

	s.Rep.Delete(getPath(draft)).RequireStatus(204)

	assert.Zero(t, countObjects(t, s, draft))
}

func TestRepeatedUploadIsRecognizedByItsBytes(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	expense := s.CreateExpense(s.Rep, "submitted")
	client := s.Rep.WithHeader("Idempotency-Key", "entry-1")

	assert.Equal(t, attachReceipt(client, expense, jpegImage), attachReceipt(client, expense, jpegImage))
	uploadReceipt(client, expense, pngImage).RequireError(422, "idempotency_key_reused")
	assert.Equal(t, 1, countObjects(t, s, expense))
}
