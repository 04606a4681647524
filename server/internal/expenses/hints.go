package expenses

// approvalHints selects an expense's distance since its vehicle's last reading, and another
// submitted or approved expense with the same creator, category, amount and date.
const approvalHints = `json_build_object(
	'distanceKm', odometer_km - (SELECT last_odometer_km FROM vehicles WHERE vehicles.id = vehicle_id),
	'duplicate', (
		SELECT json_build_object('id', id, 'match', 'amount_and_date') FROM expenses other
		WHERE (spent_on, created_by, category, amount) = (expenses.spent_on, expenses.created_by, expenses.category, expenses.amount)
			AND id <> expenses.id AND status IN ('submitted', 'approved')
		ORDER BY submitted_at LIMIT 1
	)
)`
