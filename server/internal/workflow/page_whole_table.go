package workflow

// The numbers of rows that filterWholeTable scans, in turn, before it relies on the filter's own indexes.
const (
	smallWindow = 2_000
	largeWindow = 20_000
)

// hasUnorderedFilter reports whether the filter has a condition that no index returns in list order.
func (q pageQuery) hasUnorderedFilter() bool {
	hasDateRange := q.filter.From != nil || q.filter.To != nil
	return q.filter.SearchQuery != "" || len(q.filter.Conditions) > 0 || (hasDateRange && q.definition.DateColumn != "")
}

// filterWholeTable scans the first rows, where frequent matches soon fill the page. Only when they prove
// too rare does it fetch and sort all of them. PostgreSQL can't choose well, since it can't estimate a search
// and assumes that matches are spread evenly over time.
func (q pageQuery) filterWholeTable() ([]position, error) {
	positions, err := q.scanWindows(q.filterWindow, smallWindow, largeWindow)
	if err != nil || len(positions) == q.rowLimit {
		return positions, err
	}
	return q.sortAllRows(q.selectRows())
}

func (q pageQuery) filterWindow(rowCount int) ([]position, error) {
	window := q
	window.filter, window.rowLimit = Filter{Statuses: q.filter.Statuses}, rowCount
	return scanPositions(q.selectFirstRows().Table("(?) AS "+q.definition.Table, window.selectFirstRows().Select("*")))
}
