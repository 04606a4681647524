package httpapi

import (
	"context"
	"mime/multipart"

	"tillbook/server/internal/imports"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/tempfile"
)

func (h *handlers) ImportDealers(ctx context.Context, request ImportDealersRequestObject) (ImportDealersResponseObject, error) {
	result, err := h.Imports.ImportDealers(ctx, getPrincipal(ctx), buildImportRequest(ctx, request.Body, request.Params.DryRun))
	return ImportDealers200JSONResponse{ImportResultJSONResponse(result)}, err
}

func (h *handlers) ImportProducts(ctx context.Context, request ImportProductsRequestObject) (ImportProductsResponseObject, error) {
	result, err := h.Imports.ImportProducts(ctx, getPrincipal(ctx), buildImportRequest(ctx, request.Body, request.Params.DryRun))
	return ImportProducts200JSONResponse{ImportResultJSONResponse(result)}, err
}

func (h *handlers) GetDealerTemplate(ctx context.Context, _ GetDealerTemplateRequestObject) (GetDealerTemplateResponseObject, error) {
	file, err := imports.BuildDealerTemplate(getPrincipal(ctx))
	return GetDealerTemplate200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{buildWorkbookResponse(file)}, err
}

func (h *handlers) GetProductTemplate(ctx context.Context, _ GetProductTemplateRequestObject) (GetProductTemplateResponseObject, error) {
	file, err := imports.BuildProductTemplate(getPrincipal(ctx))
	return GetProductTemplate200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{buildWorkbookResponse(file)}, err
}

func buildImportRequest(ctx context.Context, body *multipart.Reader, dryRun *bool) imports.Request {
	return imports.Request{
		ReceiveFile: func() (*tempfile.File, error) { return receiveFile(ctx, body) },
		IsDryRun:    optional.GetValue(dryRun),
	}
}
