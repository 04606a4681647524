package httpapi

import (
	"context"
	"mime"

	"tillbook/server/api"
	"tillbook/server/internal/balances"
	"tillbook/server/internal/reports"
	"tillbook/server/internal/spreadsheet"
)

type workbookResponse = WorkbookApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse

func (h *handlers) ExportOrders(ctx context.Context, request ExportOrdersRequestObject) (ExportOrdersResponseObject, error) {
	p := request.Params
	file, err := h.Exports.ExportOrders(ctx, reports.SelectOrders(getPrincipal(ctx), api.ListOrdersParams{
		Q: p.Q, Status: p.Status, From: p.From, To: p.To, DealerID: p.DealerID, CreatedBy: p.CreatedBy,
		ApprovedFrom: p.ApprovedFrom, ApprovedTo: p.ApprovedTo, ProductID: p.ProductID,
	}))
	return ExportOrders200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{buildWorkbookResponse(file)}, err
}

func (h *handlers) ExportCollections(ctx context.Context, request ExportCollectionsRequestObject) (ExportCollectionsResponseObject, error) {
	p := request.Params
	file, err := h.Exports.ExportCollections(ctx, reports.SelectCollections(getPrincipal(ctx), api.ListCollectionsParams{
		Q: p.Q, Status: p.Status, From: p.From, To: p.To, DealerID: p.DealerID, CreatedBy: p.CreatedBy, OrderID: p.OrderID, Mode: p.Mode,
	}))
	return ExportCollections200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{buildWorkbookResponse(file)}, err
}

func (h *handlers) ExportExpenses(ctx context.Context, request ExportExpensesRequestObject) (ExportExpensesResponseObject, error) {
	p := request.Params
	file, err := h.Exports.ExportExpenses(ctx, reports.SelectExpenses(getPrincipal(ctx), api.ListExpensesParams{
		Q: p.Q, Status: p.Status, From: p.From, To: p.To, CreatedBy: p.CreatedBy, Category: p.Category, VehicleID: p.VehicleID,
	}))
	return ExportExpenses200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{buildWorkbookResponse(file)}, err
}

func (h *handlers) ExportBalances(ctx context.Context, request ExportBalancesRequestObject) (ExportBalancesResponseObject, error) {
	file, err := h.Exports.ExportBalances(ctx, getPrincipal(ctx), balances.BuildFilter(request.Params.Q, request.Params.Sort))
	return ExportBalances200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{buildWorkbookResponse(file)}, err
}

func buildWorkbookResponse(file spreadsheet.File) workbookResponse {
	return workbookResponse{
		Body:          file.Content,
		ContentLength: file.Size,
		Headers:       WorkbookResponseHeaders{ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": file.Name})},
	}
}
