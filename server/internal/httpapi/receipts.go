package httpapi

import (
	"context"
)

func (h *handlers) UploadReceipt(ctx context.Context, request UploadReceiptRequestObject) (UploadReceiptResponseObject, error) {
	image, err := receiveFile(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	defer image.Close()
	expense, err := h.Expenses.AttachReceipt(ctx, getCaller(ctx, request.Params.IdempotencyKey), request.ID, image)
	if expense == nil || expense.ReceiptURL == nil {
		return UploadReceipt204Response{}, err
	}
	return UploadReceipt200JSONResponse{ReceiptURL: *expense.ReceiptURL}, err
}

func (h *handlers) GetReceipt(ctx context.Context, request GetReceiptRequestObject) (GetReceiptResponseObject, error) {
	receipt, err := h.Expenses.OpenReceipt(ctx, getPrincipal(ctx), request.ID)
	return GetReceipt200ImageResponse{Body: receipt.Body, ContentType: receipt.ContentType, ContentLength: receipt.Size}, err
}
