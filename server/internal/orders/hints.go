package orders

// approvalHints selects by how much an order's approval would take its dealer past the credit limit.
const approvalHints = `json_build_object('overCreditLimitAmount', (
	SELECT greatest(0, outstanding_amount + subtotal - credit_limit)
	FROM dealers JOIN dealer_balances ON dealer_balances.dealer_id = dealers.id
	WHERE dealers.id = orders.dealer_id AND credit_limit IS NOT NULL
))`
