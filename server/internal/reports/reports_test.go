package reports_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
	"tillbook/server/internal/optional"
)

const approvedInMarch = "approvedFrom=2026-03-01&approvedTo=2026-03-31"

func getReport(client *apitest.Client, path string) api.Report {
	return apitest.Decode[api.Report](client.Get("/reports/"+path), http.StatusOK)
}

func describeGroups(groups []api.ReportGroup) []string {
	descriptions := []string{}
	for _, group := range groups {
		label := group.Key
		if group.Name != nil {
			label = *group.Name
		}
		descriptions = append(descriptions, label+" "+group.Amount.String())
	}
	return descriptions
}

// startSupplierWithRecords has, in March, 3,305.97 of approved orders, 5,700 of confirmed collections and 550 of approved expenses.
func startSupplierWithRecords(t *testing.T) *apitest.Supplier {
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "delivered")
	s.CreateOrder(s.OtherRep, "approved", apitest.Body{"dealerId": s.OtherDealer.ID, "lines": []apitest.Body{apitest.BuildLine(s.Zinc, "2")}})
	s.CreateOrder(s.Rep, "submitted")
	s.CreateOrder(s.Rep, "rejected")
	s.CreateCollection(s.Rep, "confirmed")
	s.CreateCollection(s.OtherRep, "confirmed", apitest.Body{"dealerId": s.OtherDealer.ID, "amount": 700, "mode": "upi_other"})
	s.CreateCollection(s.Rep, "pending", apitest.Body{"amount": 60})
	s.CreateExpense(s.Rep, "approved")
	s.CreateExpense(s.OtherRep, "approved", apitest.Body{"category": "food", "amount": 100})
	s.CreateExpense(s.Rep, "submitted")
	return s
}

func TestGroups(t *testing.T) {
	t.Parallel()
	s := startSupplierWithRecords(t)
	cases := map[string]struct {
		client   *apitest.Client
		path     string
		expected []string
	}{
		"sales by dealer":      {s.Admin, "orders?groupBy=dealer&" + approvedInMarch, []string{"Green Valley Agro 2804.97", "Sunrise Seeds 501"}},
		"sales by product":     {s.Admin, "orders?groupBy=product&" + approvedInMarch, []string{"Zinc sulphate 3006", "Neem oil 299.97"}},
		"sales by rep":         {s.Admin, "orders?groupBy=rep&" + approvedInMarch, []string{s.Rep.Name + " 2804.97", s.OtherRep.Name + " 501"}},
		"sales by month":       {s.Admin, "orders?groupBy=month&approvedFrom=2026-02-10&approvedTo=2026-04-01", []string{"2026-02 0", "2026-03 3305.97", "2026-04 0"}},
		"collections by mode":  {s.Admin, "collections?groupBy=mode&status=confirmed", []string{"cash 5000", "upi_other 700"}},
		"cash today by rep":    {s.Admin, "collections?groupBy=rep&mode=cash&status=pending,confirmed&from=2026-03-10&to=2026-03-10", []string{s.Rep.Name + " 5060"}},
		"expenses by category": {s.Admin, "expenses?groupBy=category&status=approved", []string{"travel 450", "food 100"}},
		"a rep's sales":        {s.OtherRep, "orders?groupBy=product&" + approvedInMarch, []string{"Zinc sulphate 501"}},
		"a rep's expenses":     {s.OtherRep, "expenses?groupBy=rep", []string{s.OtherRep.Name + " 100"}},
		"a dealer's payments":  {s.OtherDealerUser, "collections?groupBy=dealer", []string{"Sunrise Seeds 700"}},
		"a dealer's expenses":  {s.DealerUser, "expenses?groupBy=category", []string{}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, describeGroups(getReport(testCase.client.WithTest(t), testCase.path).Items))
		})
	}
}

func TestEachGroupAgreesWithTheListBehindIt(t *testing.T) {
	t.Parallel()
	s := startSupplierWithRecords(t)
	filterNames := map[string]string{"dealer": "dealerId", "product": "productId", "rep": "createdBy", "mode": "mode", "category": "category"}
	groupBysByList := map[string][]string{
		"orders?" + approvedInMarch:    {"dealer", "product", "rep"},
		"collections?status=confirmed": {"dealer", "mode", "rep"},
		"expenses?status=approved":     {"category", "rep"},
	}
	for list, groupBys := range groupBysByList {
		for _, groupBy := range groupBys {
			report := getReport(s.Admin, list+"&groupBy="+groupBy)
			groupSum := decimal.Zero
			for _, group := range report.Items {
				groupList := fmt.Sprintf("%s&%s=%s", list, filterNames[groupBy], group.Key)
				listTotal := getReport(s.Admin, groupList)
				assert.Equal(t, group.Amount.String(), listTotal.Amount.String(), groupList)
				assert.Len(t, apitest.ListIDs(s.Admin, "/"+groupList), listTotal.Count, groupList)
				groupSum = groupSum.Add(group.Amount)
			}
			assert.Equal(t, report.Amount.String(), groupSum.String(), list)
		}
	}
}

func TestAProductKeepsTheUnitThatItWasSoldIn(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "approved")
	s.Admin.Patch("/products/"+s.Zinc.ID.String(), apitest.Body{"unit": "L"}).RequireStatus(http.StatusOK)

	actual := getReport(s.Admin, "orders?groupBy=product&"+approvedInMarch).Items[0]

	assert.Equal(t, string(s.Zinc.Unit), optional.GetValue(actual.Detail))
}

func TestAProductSoldInTwoUnitsHasNoQuantity(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "approved")
	s.Admin.Patch("/products/"+s.Zinc.ID.String(), apitest.Body{"unit": "L"}).RequireStatus(http.StatusOK)
	s.CreateOrder(s.Rep, "approved")

	actual := getReport(s.Admin, "orders?groupBy=product&"+approvedInMarch).Items[0]

	assert.Nil(t, actual.Qty)
}

func TestGroupsArePaged(t *testing.T) {
	t.Parallel()
	s := startSupplierWithRecords(t)
	path := "orders?groupBy=product&limit=1&" + approvedInMarch

	secondPage := getReport(s.Admin, path+"&cursor="+optional.GetValue(getReport(s.Admin, path).NextCursor))

	assert.Equal(t, []string{"Neem oil 299.97"}, describeGroups(secondPage.Items))
	assert.Nil(t, secondPage.NextCursor)
}

func TestAnOrderCountsInTheMonthOfItsApprovalInTheCompanyTimeZone(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "submitted")
	s.Clock.Set(time.Date(2026, time.March, 31, 18, 30, 0, 0, time.UTC))
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "approved").RequireStatus(http.StatusOK)

	report := getReport(s.Admin, "orders?groupBy=month&approvedFrom=2026-03-01&approvedTo=2026-04-30")

	assert.Equal(t, []string{"2026-03 0", "2026-04 2804.97"}, describeGroups(report.Items))
	assert.Empty(t, apitest.ListIDs(s.Admin, "/orders?"+approvedInMarch))
}

func TestACollectionCountsInTheMonthOfItsDate(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateCollection(s.Rep, "confirmed", apitest.Body{"collectedOn": "2026-02-01"})

	report := getReport(s.Admin, "collections?groupBy=month&from=2026-01-01&to=2026-03-31")

	assert.Equal(t, []string{"2026-01 0", "2026-02 5000", "2026-03 0"}, describeGroups(report.Items))
}

func TestMonthsNeedABoundedPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, period := range []string{"from=2026-01-01", "from=2026-02-01&to=2026-01-01", "from=1900-01-01&to=9999-12-31"} {
		server.Superadmin.Get("/reports/expenses?groupBy=month&"+period).RequireFieldError(http.StatusBadRequest, "groupBy")
	}
}

func TestSummaryHasThisMonthsFiguresForEachRole(t *testing.T) {
	t.Parallel()
	s := startSupplierWithRecords(t)
	expectedByClient := map[*apitest.Client]string{
		s.Admin:           "2 orders 3305.97, collected 5700, outstanding -2394.03",
		s.Rep:             "1 orders 2804.97, collected 5000, outstanding -2195.03",
		s.OtherDealerUser: "1 orders 501, collected 700, outstanding -199",
	}
	for client, expected := range expectedByClient {
		summary := apitest.Decode[api.Summary](client.Get("/reports/summary"), http.StatusOK)

		assert.Equal(t, expected, fmt.Sprintf("%d orders %s, collected %s, outstanding %s",
			summary.ApprovedCount, summary.ApprovedAmount, summary.CollectedAmount, summary.OutstandingAmount))
	}
}

func TestSummaryHasSixMonthsEndingWithThisOne(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "approved")
	s.Clock.Set(time.Date(2026, time.August, 31, 12, 0, 0, 0, time.UTC))

	summary := apitest.Decode[api.Summary](s.Admin.Get("/reports/summary"), http.StatusOK)

	require.Len(t, summary.Months, 6)
	assert.Equal(t, "2026-03 2804.97", summary.Months[0].Month+" "+summary.Months[0].Amount.String())
	assert.Equal(t, "2026-08-01 2026-08-31", summary.From.String()+" "+summary.To.String())
}

func TestAFactoryManagerReadsNoReport(t *testing.T) {
	t.Parallel()
	factory := apitest.StartServer(t).CreateUser(api.RoleFactory)

	for _, path := range []string{"summary", "orders", "orders?groupBy=product"} {
		factory.Get("/reports/"+path).RequireError(http.StatusForbidden, "forbidden")
	}
}
