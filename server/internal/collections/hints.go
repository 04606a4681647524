package collections

// approvalHints selects another collection of the same dealer that is not rejected,
// and has the same reference or, failing that, the same amount and date.
const approvalHints = `json_build_object('duplicate', (
	SELECT json_build_object('id', id, 'number', number, 'match', match)
	FROM (
		SELECT *, 'reference' AS match FROM collections other
		WHERE reference_search_text = collections.reference_search_text AND reference_search_text <> ''
		UNION ALL
		SELECT *, 'amount_and_date' FROM collections other
		WHERE amount = collections.amount AND collected_on = collections.collected_on
	) candidates
	WHERE dealer_id = collections.dealer_id AND id <> collections.id AND status <> 'rejected'
	ORDER BY match <> 'reference', created_at LIMIT 1
))`
