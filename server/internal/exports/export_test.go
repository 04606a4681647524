package exports

// CheckRowCount lets a test reach the row limit without storing that many records.
var CheckRowCount = checkRowCount
