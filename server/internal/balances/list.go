package balances

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/search"
	"tillbook/server/internal/workflow"
)

const (
	nameOrder        = "search_name, id"
	outstandingOrder = "outstanding_amount DESC, id DESC"
)

// sortKey is the cursor key of both sort orders.
type sortKey struct {
	Name   string             `json:"name"`
	Amount database.AmountKey `json:"amount"`
}

// Filter selects and sorts accounts.
type Filter struct {
	SearchQuery           string
	IsSortedByOutstanding bool
}

// BuildFilter converts the parameters q and sort of the balance list and of its export.
func BuildFilter[S ~string](q *string, sort *S) Filter {
	return Filter{
		SearchQuery:           optional.GetValue(q),
		IsSortedByOutstanding: api.ListBalancesParamsSort(optional.GetValue(sort)) == api.ListBalancesParamsSortOutstanding,
	}
}

// List returns one page of the balances that principal may read.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListBalancesParams) (api.BalancePage, error) {
	if !workflow.CanSeeAmounts(principal) {
		return api.BalancePage{}, apperror.Forbidden("a factory manager can't read balances")
	}
	cursor, err := database.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return api.BalancePage{}, err
	}
	filter := BuildFilter(params.Q, params.Sort)

	db := s.db.WithContext(ctx)
	pageSize := database.GetPageSize(params.Limit)
	query := filter.apply(queryVisible(db, principal)).Order(filter.getSortOrder()).Limit(pageSize + 1)
	if cursor != nil && filter.IsSortedByOutstanding {
		query = query.Where("(outstanding_amount, id) < (?, ?)", cursor.Key.Amount.Decimal, cursor.ID)
	} else if cursor != nil {
		query = query.Where("(search_name, id) > (?, ?)", strings.ReplaceAll(cursor.Key.Name, "\x00", ""), cursor.ID)
	}
	accounts, err := s.loadAccounts(db, principal, query, filter.getSortOrder())
	if err != nil {
		return api.BalancePage{}, err
	}

	accounts, nextCursor := database.TrimPage(accounts, pageSize, getCursor)
	page := api.BalancePage{Items: make([]api.Balance, len(accounts)), NextCursor: nextCursor}
	for index, account := range accounts {
		page.Items[index] = account.GetBalance()
	}
	return page, nil
}

// ListAccounts returns every account that matches filter and that principal may read.
func (s *Service) ListAccounts(ctx context.Context, principal auth.Principal, filter Filter) ([]Account, error) {
	db := s.db.WithContext(ctx)
	return s.loadAccounts(db, principal, filter.apply(queryVisible(db, principal)), filter.getSortOrder())
}

func (f Filter) apply(query *gorm.DB) *gorm.DB {
	if f.SearchQuery == "" {
		return query
	}
	return query.Where(`search_name || E'\n' || lower(normalize(region, NFKC)) LIKE ?`, search.BuildPattern(f.SearchQuery))
}

func (f Filter) getSortOrder() string {
	if f.IsSortedByOutstanding {
		return outstandingOrder
	}
	return nameOrder
}

func getCursor(account Account) database.Cursor[sortKey] {
	key := sortKey{Name: account.SearchName, Amount: database.AmountKey{Decimal: account.OutstandingAmount}}
	return database.Cursor[sortKey]{Key: key, ID: account.ID}
}
