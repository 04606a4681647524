package httpapi

import (
	"context"

	"tillbook/server/api"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/reports"
)

func (h *handlers) GetSummary(ctx context.Context, _ GetSummaryRequestObject) (GetSummaryResponseObject, error) {
	summary, err := h.Reports.GetSummary(ctx, getPrincipal(ctx))
	return GetSummary200JSONResponse(summary), err
}

func (h *handlers) GetOrderReport(ctx context.Context, request GetOrderReportRequestObject) (GetOrderReportResponseObject, error) {
	p := request.Params
	selection := reports.SelectOrders(getPrincipal(ctx), api.ListOrdersParams{
		Q: p.Q, Status: p.Status, From: p.From, To: p.To, DealerID: p.DealerID, CreatedBy: p.CreatedBy,
		ApprovedFrom: p.ApprovedFrom, ApprovedTo: p.ApprovedTo, ProductID: p.ProductID,
	})
	report, err := h.Reports.GetReport(ctx, selection, buildGrouping(p.GroupBy, p.Limit, p.Cursor))
	return GetOrderReport200JSONResponse{ReportJSONResponse(report)}, err
}

func (h *handlers) GetCollectionReport(ctx context.Context, request GetCollectionReportRequestObject) (GetCollectionReportResponseObject, error) {
	p := request.Params
	selection := reports.SelectCollections(getPrincipal(ctx), api.ListCollectionsParams{
		Q: p.Q, Status: p.Status, From: p.From, To: p.To, DealerID: p.DealerID, CreatedBy: p.CreatedBy, OrderID: p.OrderID, Mode: p.Mode,
	})
	report, err := h.Reports.GetReport(ctx, selection, buildGrouping(p.GroupBy, p.Limit, p.Cursor))
	return GetCollectionReport200JSONResponse{ReportJSONResponse(report)}, err
}

func (h *handlers) GetExpenseReport(ctx context.Context, request GetExpenseReportRequestObject) (GetExpenseReportResponseObject, error) {
	p := request.Params
	selection := reports.SelectExpenses(getPrincipal(ctx), api.ListExpensesParams{
		Q: p.Q, Status: p.Status, From: p.From, To: p.To, CreatedBy: p.CreatedBy, Category: p.Category, VehicleID: p.VehicleID,
	})
	report, err := h.Reports.GetReport(ctx, selection, buildGrouping(p.GroupBy, p.Limit, p.Cursor))
	return GetExpenseReport200JSONResponse{ReportJSONResponse(report)}, err
}

func buildGrouping[G ~string](groupBy *G, limit *int, cursor *string) reports.Grouping {
	return reports.Grouping{GroupBy: string(optional.GetValue(groupBy)), Limit: limit, Cursor: cursor}
}
