package httpapi

import (
	"context"
)

func (h *handlers) ListProducts(ctx context.Context, request ListProductsRequestObject) (ListProductsResponseObject, error) {
	page, err := h.Products.List(ctx, getPrincipal(ctx), request.Params)
	return ListProducts200JSONResponse(page), err
}

func (h *handlers) GetProduct(ctx context.Context, request GetProductRequestObject) (GetProductResponseObject, error) {
	product, err := h.Products.Get(ctx, getPrincipal(ctx), request.ID)
	return GetProduct200JSONResponse{ProductJSONResponse(product)}, err
}

func (h *handlers) CreateProduct(ctx context.Context, request CreateProductRequestObject) (CreateProductResponseObject, error) {
	product, err := h.Products.Create(ctx, getPrincipal(ctx), *request.Body)
	return CreateProduct201JSONResponse{ProductJSONResponse(product)}, err
}

func (h *handlers) UpdateProduct(ctx context.Context, request UpdateProductRequestObject) (UpdateProductResponseObject, error) {
	product, err := h.Products.Update(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return UpdateProduct200JSONResponse{ProductJSONResponse(product)}, err
}
