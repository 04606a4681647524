package faulttest

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

const pngReceipt = "\x89PNG\r\n\x1a\n receipt"

func TestTransfersLeaveNoTemporaryFile(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	directory := t.TempDir()
	url := startInstance(t, s.Variables, apitest.Variables{"TMPDIR": directory}).URL
	admin, rep := s.Admin.WithURL(url), s.Rep.WithURL(url)
	receiptPath := "/expenses/" + s.CreateExpense(rep, api.ExpenseStatusDraft).ID.String() + "/receipt"

	rep.Upload(receiptPath, "receipt.png", []byte(pngReceipt)).RequireStatus(http.StatusOK)
	rep.Upload(receiptPath, "receipt.png", []byte("text")).RequireStatus(http.StatusUnprocessableEntity)
	rep.Upload(receiptPath, "receipt.png", make([]byte, 10<<20+1)).RequireStatus(http.StatusRequestEntityTooLarge)
	admin.Upload("/imports/dealers", "dealers.xlsx", admin.Get("/exports/balances").Body).RequireStatus(http.StatusOK)

	apitest.WaitUntil(t, "TMPDIR is empty", func() bool {
		entries, err := os.ReadDir(directory)
		require.NoError(t, err)
		return len(entries) == 0
	})
}

func TestUploadIs503WithoutATemporaryDirectory(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	directory := filepath.Join(t.TempDir(), "missing")
	rep := s.Rep.WithURL(startInstance(t, s.Variables, apitest.Variables{"TMPDIR": directory}).URL)
	receiptPath := "/expenses/" + s.CreateExpense(rep, api.ExpenseStatusDraft).ID.String() + "/receipt"

	rep.Upload(receiptPath, "receipt.png", []byte(pngReceipt)).RequireError(http.StatusServiceUnavailable, "unavailable")
}
