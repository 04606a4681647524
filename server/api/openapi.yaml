openapi: 3.0.3
info:
  title: Tillbook API
  version: 1.0.0
  description: >
    Orders, collections and expenses of one company. Checks run in this order:
    401, a known idempotency key, 404 (not visible), 403, 409, 422. A request
    that breaks this schema is 400, and one over the size limit is 413. A
    successful GET carries an ETag and honours If-None-Match. An app sends its
    version in X-App-Version. Every response carries X-Tillbook-Request-Id, by
    which a client tells this API from a captive portal or a proxy.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      security: []
      responses:
        '204': { description: PostgreSQL is reachable. }
        default: { $ref: '#/components/responses/Error' }

  /auth/setup:
    get:
      operationId: getSetupStatus
      security: []
      responses:
        '200':
          description: Whether the installation has no user yet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SetupStatus' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: runSetup
      description: Creates the company and its first superadmin. 409 `already_exists` once a user exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetupRequest' }
      responses:
        '201': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: logIn
      description: 401 `invalid_credentials` or `account_disabled`; 429 `too_many_attempts`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202':
          { description: The same answer for a known and an unknown email. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password:
    post:
      operationId: setPasswordWithCode
      description: Redeems an invite or reset code. 422 `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordCodeRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logOut
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getProfile
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      description: A wrong currentPassword is 422 with the field code `incorrect`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChangeRequest' }
      responses:
        '204': { description: The user's other sessions are revoked. }
        default: { $ref: '#/components/responses/Error' }

  /users:
    get:
      operationId: listUsers
      description: Sorted by name.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Active'
        - {
            name: role,
            in: query,
            schema: { $ref: '#/components/schemas/Role' },
          }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createUser
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserCreate' }
      responses:
        '201': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getUser
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      description: 422 `last_superadmin` if no active superadmin would remain. Assigning a vehicle takes it from its previous user.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/invite:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: inviteUser
      description: Replaces the user's invite code.
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }

  /dealers:
    get:
      operationId: listDealers
      description: Sorted by name.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Active'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DealerPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createDealer
      description: Name and region together are unique, ignoring case.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DealerCreate' }
      responses:
        '201': { $ref: '#/components/responses/Dealer' }
        default: { $ref: '#/components/responses/Error' }
  /dealers/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getDealer
      responses:
        '200': { $ref: '#/components/responses/Dealer' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateDealer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DealerUpdate' }
      responses:
        '200': { $ref: '#/components/responses/Dealer' }
        default: { $ref: '#/components/responses/Error' }

  /products:
    get:
      operationId: listProducts
      description: Sorted by name.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Active'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProduct
      description: Name and unit together are unique, ignoring case.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductCreate' }
      responses:
        '201': { $ref: '#/components/responses/Product' }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getProduct
      responses:
        '200': { $ref: '#/components/responses/Product' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProduct
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductUpdate' }
      responses:
        '200': { $ref: '#/components/responses/Product' }
        default: { $ref: '#/components/responses/Error' }

  /orders:
    get:
      operationId: listOrders
      description: Sorted by createdAt, to which `from` and `to` apply.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/OrderStatuses'
        - {
            name: sort,
            in: query,
            schema: { type: string, enum: [newest, oldest], default: newest },
          }
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/DealerId'
        - $ref: '#/components/parameters/CreatedBy'
        - $ref: '#/components/parameters/ApprovedFrom'
        - $ref: '#/components/parameters/ApprovedTo'
        - $ref: '#/components/parameters/ProductId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/KnownItems'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createOrder
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody: { $ref: '#/components/requestBodies/OrderInput' }
      responses:
        '201': { $ref: '#/components/responses/Order' }
        '204': { $ref: '#/components/responses/ReplayedWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getOrder
      responses:
        '200': { $ref: '#/components/responses/Order' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateOrder
      description: A rejected order stays rejected unless shouldSubmit is true.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody: { $ref: '#/components/requestBodies/OrderInput' }
      responses:
        '200': { $ref: '#/components/responses/Order' }
        '204': { $ref: '#/components/responses/ReplayedWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteOrder
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      responses:
        '204': { description: The draft is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/transition:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: transitionOrder
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody: { $ref: '#/components/requestBodies/Transition' }
      responses:
        '200': { $ref: '#/components/responses/Order' }
        '204': { $ref: '#/components/responses/ReplayedWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }

  /dashboard:
    get:
      operationId: getDashboard
      responses:
        '200':
          description: Counts of the visible records that are still open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Error' }

  /collections:
    get:
      operationId: listCollections
      description: Newest first by createdAt. `from` and `to` apply to collectedOn.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/CollectionStatuses'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/DealerId'
        - $ref: '#/components/parameters/CreatedBy'
        - $ref: '#/components/parameters/OrderId'
        - $ref: '#/components/parameters/Mode'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/KnownItems'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CollectionPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCollection
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody: { $ref: '#/components/requestBodies/CollectionInput' }
      responses:
        '201': { $ref: '#/components/responses/Collection' }
        '204': { $ref: '#/components/responses/ReplayedWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getCollection
      responses:
        '200': { $ref: '#/components/responses/Collection' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateCollection
      description: Edits a rejected collection and returns it to pending.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody: { $ref: '#/components/requestBodies/CollectionInput' }
      responses:
        '200': { $ref: '#/components/responses/Collection' }
        '204': { $ref: '#/components/responses/ReplayedWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /collections/{id}/transition:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: transitionCollection
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody: { $ref: '#/components/requestBodies/Transition' }
      responses:
        '200': { $ref: '#/components/responses/Collection' }
        '204': { $ref: '#/components/responses/ReplayedWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }

  /expenses:
    get:
      operationId: listExpenses
      description: Newest first by createdAt. `from` and `to` apply to spentOn, and `q` to the description and the creator's name.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/ExpenseStatuses'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/CreatedBy'
        - $ref: '#/components/parameters/Category'
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/KnownItems'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExpensePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createExpense
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody: { $ref: '#/components/requestBodies/ExpenseInput' }
      responses:
        '201': { $ref: '#/components/responses/Expense' }
        '204': { $ref: '#/components/responses/ReplayedWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /expenses/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getExpense
      responses:
        '200': { $ref: '#/components/responses/Expense' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateExpense
      description: 422 `vehicle_changed` on submit if vehicleId is no longer the user's vehicle.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody: { $ref: '#/components/requestBodies/ExpenseInput' }
      responses:
        '200': { $ref: '#/components/responses/Expense' }
        '204': { $ref: '#/components/responses/ReplayedWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteExpense
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      responses:
        '204': { description: The draft is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /expenses/{id}/transition:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: transitionExpense
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody: { $ref: '#/components/requestBodies/Transition' }
      responses:
        '200': { $ref: '#/components/responses/Expense' }
        '204': { $ref: '#/components/responses/ReplayedWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /expenses/{id}/receipt:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getReceipt
      responses:
        '200':
          description: The JPEG, PNG or WebP image.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: uploadReceipt
      description: JPEG, PNG or WebP by content, else 422 `unsupported_file`. At most 10 MB. Only a draft's receipt can be replaced.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody: { $ref: '#/components/requestBodies/File' }
      responses:
        '200':
          description: The receipt is stored, and the expense's version is raised.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Receipt' }
        '204': { $ref: '#/components/responses/ReplayedWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }

  /approvals:
    get:
      operationId: listApprovals
      description: Pending records of every type, oldest submission first.
      parameters:
        - {
            name: entityType,
            in: query,
            schema: { $ref: '#/components/schemas/EntityType' },
          }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovalPage' }
        default: { $ref: '#/components/responses/Error' }
  /production/totals:
    get:
      operationId: getProductionTotals
      description: Quantities per product over approved and in_production orders.
      responses:
        '200':
          description: Sorted by quantity, largest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductionTotals' }
        default: { $ref: '#/components/responses/Error' }

  /vehicles:
    get:
      operationId: listVehicles
      description: Sorted by registration.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Active'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehiclePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createVehicle
      description: The registration is unique, ignoring case, spaces and hyphens.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleCreate' }
      responses:
        '201': { $ref: '#/components/responses/Vehicle' }
        default: { $ref: '#/components/responses/Error' }
  /vehicles/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getVehicle
      responses:
        '200': { $ref: '#/components/responses/Vehicle' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateVehicle
      description: Assigning a user releases their other vehicle. Deactivating a vehicle unassigns it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleUpdate' }
      responses:
        '200': { $ref: '#/components/responses/Vehicle' }
        default: { $ref: '#/components/responses/Error' }

  /balances:
    get:
      operationId: listBalances
      description: The balances of the dealers whose credit figures the caller may read.
      parameters:
        - $ref: '#/components/parameters/BalanceSort'
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BalancePage' }
        default: { $ref: '#/components/responses/Error' }
  /dealers/{id}/balance:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getBalance
      responses:
        '200':
          description: The balance today.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Balance' }
        default: { $ref: '#/components/responses/Error' }
  /dealers/{id}/statement:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getStatement
      description: Newest first. An order is dated by its approval, a collection by collectedOn.
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Statement' }
        default: { $ref: '#/components/responses/Error' }
  /dealers/{id}/adjustments:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: createAdjustment
      description: A repeat with the same id and content adds nothing; other content is 409 `already_exists`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AdjustmentInput' }
      responses:
        '201':
          description: The balance after the adjustment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Balance' }
        default: { $ref: '#/components/responses/Error' }

  /reports/summary:
    get:
      operationId: getSummary
      description: This month's figures over the visible records. 403 for a factory manager.
      responses:
        '200':
          description: The figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Summary' }
        default: { $ref: '#/components/responses/Error' }
  /reports/orders:
    get:
      operationId: getOrderReport
      description: Totals of the list with the same filters. `groupBy=month` needs approvedFrom and approvedTo. With productId, only that product's lines are summed.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/OrderStatuses'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/DealerId'
        - $ref: '#/components/parameters/CreatedBy'
        - $ref: '#/components/parameters/ApprovedFrom'
        - $ref: '#/components/parameters/ApprovedTo'
        - $ref: '#/components/parameters/ProductId'
        - name: groupBy
          in: query
          schema: { type: string, enum: [month, dealer, product, rep] }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/Report' }
        default: { $ref: '#/components/responses/Error' }
  /reports/collections:
    get:
      operationId: getCollectionReport
      description: Totals of the list with the same filters. `groupBy=month` needs from and to.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/CollectionStatuses'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/DealerId'
        - $ref: '#/components/parameters/CreatedBy'
        - $ref: '#/components/parameters/OrderId'
        - $ref: '#/components/parameters/Mode'
        - name: groupBy
          in: query
          schema: { type: string, enum: [month, dealer, mode, rep] }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/Report' }
        default: { $ref: '#/components/responses/Error' }
  /reports/expenses:
    get:
      operationId: getExpenseReport
      description: Totals of the list with the same filters. `groupBy=month` needs from and to.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/ExpenseStatuses'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/CreatedBy'
        - $ref: '#/components/parameters/Category'
        - $ref: '#/components/parameters/VehicleId'
        - name: groupBy
          in: query
          schema: { type: string, enum: [month, category, rep] }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/Report' }
        default: { $ref: '#/components/responses/Error' }

  /exports/orders:
    get:
      operationId: exportOrders
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/OrderStatuses'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/DealerId'
        - $ref: '#/components/parameters/CreatedBy'
        - $ref: '#/components/parameters/ApprovedFrom'
        - $ref: '#/components/parameters/ApprovedTo'
        - $ref: '#/components/parameters/ProductId'
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Error' }
  /exports/collections:
    get:
      operationId: exportCollections
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/CollectionStatuses'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/DealerId'
        - $ref: '#/components/parameters/CreatedBy'
        - $ref: '#/components/parameters/OrderId'
        - $ref: '#/components/parameters/Mode'
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Error' }
  /exports/expenses:
    get:
      operationId: exportExpenses
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/ExpenseStatuses'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/CreatedBy'
        - $ref: '#/components/parameters/Category'
        - $ref: '#/components/parameters/VehicleId'
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Error' }
  /exports/balances:
    get:
      operationId: exportBalances
      parameters:
        - $ref: '#/components/parameters/BalanceSort'
        - $ref: '#/components/parameters/Query'
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Error' }

  /imports/dealers:
    post:
      operationId: importDealers
      description: An .xlsx or .csv file. 413 past 10 MB, 50,000 rows or 64 MB unpacked.
      parameters: [{ $ref: '#/components/parameters/DryRun' }]
      requestBody: { $ref: '#/components/requestBodies/File' }
      responses:
        '200': { $ref: '#/components/responses/ImportResult' }
        default: { $ref: '#/components/responses/Error' }
  /imports/dealers/template:
    get:
      operationId: getDealerTemplate
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Error' }
  /imports/products:
    post:
      operationId: importProducts
      description: An .xlsx or .csv file. 413 past 10 MB, 50,000 rows or 64 MB unpacked.
      parameters: [{ $ref: '#/components/parameters/DryRun' }]
      requestBody: { $ref: '#/components/requestBodies/File' }
      responses:
        '200': { $ref: '#/components/responses/ImportResult' }
        default: { $ref: '#/components/responses/Error' }
  /imports/products/template:
    get:
      operationId: getProductTemplate
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Error' }

  /notifications:
    get:
      operationId: listNotifications
      description: Newest first.
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSelection' }
      responses:
        '204': { description: The notifications are read. }
        default: { $ref: '#/components/responses/Error' }
  /me/push-token:
    put:
      operationId: setPushToken
      description: Removes the token from any other user.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenRequest' }
      responses:
        '204': { description: The token is saved. }
        default: { $ref: '#/components/responses/Error' }
  /cache/validate:
    post:
      operationId: validateCache
      description: Answers many conditional GETs at once. Each runs as the caller, and is stale unless it answers 304.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CacheValidationRequest' }
      responses:
        '200':
          description: The responses to fetch again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CacheValidation' }
        default: { $ref: '#/components/responses/Error' }
  /ws:
    get:
      operationId: openWebSocket
      description: >
        The client's first message is a SocketAuthentication, and each message
        from the server is a SocketEvent. The close code 4401 means that the
        session ended or that the user's role or permissions changed.
      security: []
      responses:
        '101': { description: The connection is a WebSocket. }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id:
      {
        name: id,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/Id' },
      }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeat changes nothing. The same key with another request is 422 `idempotency_key_reused`.
      schema: { type: string, minLength: 1, maxLength: 128 }
    Query:
      name: q
      in: query
      description: Substring match after NFKC, lower case and collapsed whitespace.
      schema: { type: string, maxLength: 200 }
    Active: { name: active, in: query, schema: { type: boolean } }
    From:
      name: from
      in: query
      description: Inclusive, in the company's time zone.
      schema: { $ref: '#/components/schemas/Date' }
    To:
      name: to
      in: query
      description: Inclusive, in the company's time zone.
      schema: { $ref: '#/components/schemas/Date' }
    DealerId:
      { name: dealerId, in: query, schema: { $ref: '#/components/schemas/Id' } }
    CreatedBy:
      {
        name: createdBy,
        in: query,
        schema: { $ref: '#/components/schemas/Id' },
      }
    OrderStatuses:
      name: status
      in: query
      description: Comma-separated.
      explode: false
      schema:
        {
          type: array,
          maxItems: 8,
          items: { $ref: '#/components/schemas/OrderStatus' },
        }
    CollectionStatuses:
      name: status
      in: query
      description: Comma-separated.
      explode: false
      schema:
        {
          type: array,
          maxItems: 4,
          items: { $ref: '#/components/schemas/CollectionStatus' },
        }
    ExpenseStatuses:
      name: status
      in: query
      description: Comma-separated.
      explode: false
      schema:
        {
          type: array,
          maxItems: 4,
          items: { $ref: '#/components/schemas/ExpenseStatus' },
        }
    OrderId:
      { name: orderId, in: query, schema: { $ref: '#/components/schemas/Id' } }
    VehicleId:
      {
        name: vehicleId,
        in: query,
        schema: { $ref: '#/components/schemas/Id' },
      }
    Mode:
      {
        name: mode,
        in: query,
        schema: { $ref: '#/components/schemas/PaymentMode' },
      }
    Category:
      {
        name: category,
        in: query,
        schema: { $ref: '#/components/schemas/ExpenseCategory' },
      }
    ApprovedFrom:
      name: approvedFrom
      in: query
      description: Only orders approved on or after this date, in the company's time zone.
      schema: { $ref: '#/components/schemas/Date' }
    ApprovedTo:
      name: approvedTo
      in: query
      description: Only orders approved on or before this date, in the company's time zone.
      schema: { $ref: '#/components/schemas/Date' }
    ProductId:
      name: productId
      in: query
      schema: { $ref: '#/components/schemas/Id' }
    BalanceSort:
      name: sort
      in: query
      description: By name if absent. `outstanding` puts the largest amount first.
      schema: { type: string, enum: [name, outstanding] }
    DryRun:
      name: dryRun
      in: query
      description: Reports what the file would change, and changes nothing.
      schema: { type: boolean }
    Limit:
      {
        name: limit,
        in: query,
        schema: { type: integer, minimum: 1, maximum: 500, default: 30 },
      }
    Cursor:
      { name: cursor, in: query, schema: { type: string, maxLength: 1000 } }
    KnownItems:
      name: X-Known-Items
      in: header
      description: >
        The comma-separated hashes of the items that the client holds, or
        `none`. The page then omits those items and carries `delta`. Its ETag
        remains that of the whole page.
      schema: { type: string, pattern: '^[A-Za-z0-9_,-]+$', maxLength: 4500 }

  requestBodies:
    OrderInput:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/OrderInput' }
    CollectionInput:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CollectionInput' }
    ExpenseInput:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ExpenseInput' }
    File:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary }
    Transition:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/TransitionRequest' }

  responses:
    Error:
      description: The request failed and changed nothing.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ReplayedWithoutRecord:
      description: The Idempotency-Key is known, and its record is deleted or no longer visible.
    Session:
      description: A session token and its user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    Profile:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Profile' }
    User:
      description: The user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    Dealer:
      description: The dealer.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Dealer' }
    Product:
      description: The product.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Product' }
    Order:
      description: The order.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Order' }
    Collection:
      description: The collection.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Collection' }
    Expense:
      description: The expense.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Expense' }
    Vehicle:
      description: The vehicle.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Vehicle' }
    Report:
      description: The total, and one page of its groups. 403 for a factory manager.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Report' }
    Workbook:
      description: An .xlsx file, for admins only. An export of over 500,000 rows is 422 `too_many_rows`.
      headers:
        Content-Disposition: { required: true, schema: { type: string } }
      content:
        application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
          schema: { type: string, format: binary }
    ImportResult:
      description: A file with any error changes nothing.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ImportResult' }

  schemas:
    Id: { type: string, format: uuid }
    NullableId: { type: string, format: uuid, nullable: true }
    Date: { type: string, format: date }
    Name: { type: string, minLength: 1, maxLength: 120 }
    Email: { type: string, minLength: 1, maxLength: 254 }
    Password:
      description: A new password is 8 characters to 72 bytes.
      type: string
      maxLength: 1000
    Amount:
      description: Money, with at most 2 decimal places.
      type: number
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    NullableAmount:
      type: number
      nullable: true
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    ClearableId:
      description: In a PATCH, null clears the value and absence keeps it.
      type: string
      format: uuid
      nullable: true
      x-go-type: nullable.Nullable[ID]
      x-go-type-import: { path: github.com/oapi-codegen/nullable }
      x-go-type-skip-optional-pointer: true
    ClearableAmount:
      description: In a PATCH, null clears the value and absence keeps it.
      type: number
      nullable: true
      x-go-type: nullable.Nullable[Amount]
      x-go-type-import: { path: github.com/oapi-codegen/nullable }
      x-go-type-skip-optional-pointer: true
    Quantity:
      description: At most 1,000,000, with at most 3 decimal places.
      type: number
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    NextCursor:
      { type: string, nullable: true, description: Null on the last page. }

    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: >
            400 invalid_request. 401 unauthenticated, invalid_credentials,
            account_disabled. 403 forbidden, own_record. 404 not_found. 409
            stale_record, already_exists. 413 too_large. 422 validation_failed,
            price_changed, vehicle_changed, unsupported_file, invalid_code, last_superadmin,
            idempotency_key_reused, too_many_rows. 426 update_required. 429 too_many_attempts. 500 internal_error.
            503 unavailable.
        message:
          {
            type: string,
            description: For developers. The app owns the wording that users see.,
          }
        fieldErrors:
          { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        priceChanges:
          description: With `price_changed`.
          type: array
          items: { $ref: '#/components/schemas/PriceChange' }
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field:
          { type: string, description: 'A dotted path, such as `lines.0.qty`.' }
        code:
          type: string
          description: >
            required, invalid, too_short, too_long, too_small, too_large,
            too_many_decimals, not_found, inactive, duplicate, incorrect,
            not_allowed, date_in_future, date_too_old, odometer_too_low,
            odometer_too_high, no_vehicle.
        message: { type: string }
    PriceChange:
      type: object
      required: [productId, productName, previousPrice, currentPrice]
      properties:
        productId: { $ref: '#/components/schemas/Id' }
        productName: { type: string }
        previousPrice: { $ref: '#/components/schemas/Amount' }
        currentPrice: { $ref: '#/components/schemas/Amount' }

    SetupStatus:
      type: object
      required: [isSetupRequired]
      properties:
        isSetupRequired: { type: boolean }
    SetupRequest:
      type: object
      additionalProperties: false
      required: [name, email, password]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        companyName: { $ref: '#/components/schemas/Name' }
        currency:
          {
            type: string,
            pattern: '^[A-Z]{3}$',
            description: ISO 4217. INR if absent.,
          }
        timeZone:
          {
            type: string,
            maxLength: 64,
            description: IANA name. Asia/Kolkata if absent.,
          }
    LoginRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordCodeRequest:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code:
          {
            type: string,
            maxLength: 64,
            description: 'Case, spaces and hyphens are ignored.',
          }
        password: { $ref: '#/components/schemas/Password' }
    PasswordChangeRequest:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/Password' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/Profile' }
    Company:
      type: object
      required: [name, currency, timeZone]
      properties:
        name: { type: string }
        currency: { type: string }
        timeZone: { type: string }
    Profile:
      allOf:
        - $ref: '#/components/schemas/User'
        - type: object
          required: [company, isDigestEnabled]
          properties:
            company:
              allOf: [{ $ref: '#/components/schemas/Company' }]
              x-oapi-codegen-extra-tags: { gorm: '-' }
            vehicle:
              allOf: [{ $ref: '#/components/schemas/Vehicle' }]
              x-oapi-codegen-extra-tags: { gorm: '-' }
            isDigestEnabled: { type: boolean }
    ProfileUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        isDigestEnabled: { type: boolean }

    Role: { type: string, enum: [rep, admin, superadmin, factory, dealer] }
    User:
      type: object
      required:
        [
          id,
          name,
          email,
          role,
          dealerId,
          dealerName,
          canOrder,
          canCollect,
          active,
          hasPassword,
          createdAt,
          vehicleId,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        dealerId: { $ref: '#/components/schemas/NullableId' }
        dealerName: { type: string, nullable: true }
        canOrder:
          { type: boolean, description: Applies to the dealer role only. }
        canCollect:
          { type: boolean, description: Applies to the dealer role only. }
        active: { type: boolean }
        hasPassword:
          {
            type: boolean,
            description: False until the invite code is redeemed.,
          }
        createdAt: { type: string, format: date-time }
        inviteCode:
          { type: string, description: Only in the response that issues it. }
        vehicleId: { $ref: '#/components/schemas/NullableId' }
    UserCreate:
      type: object
      additionalProperties: false
      required: [name, email, role]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
        dealerId: { $ref: '#/components/schemas/NullableId' }
        canOrder: { type: boolean }
        canCollect: { type: boolean }
        vehicleId: { $ref: '#/components/schemas/NullableId' }
    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
        dealerId: { $ref: '#/components/schemas/ClearableId' }
        canOrder: { type: boolean }
        canCollect: { type: boolean }
        active: { type: boolean }
        vehicleId: { $ref: '#/components/schemas/ClearableId' }
    UserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    Dealer:
      type: object
      required: [id, name, region, phone, repId, repName, creditLimit, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        region: { type: string }
        phone: { type: string }
        repId: { $ref: '#/components/schemas/NullableId' }
        repName: { type: string, nullable: true }
        creditLimit:
          description: Null without a limit, and for a rep who is not this dealer's.
          type: number
          nullable: true
          x-go-type: decimal.Decimal
          x-go-type-import: { path: github.com/shopspring/decimal }
        active: { type: boolean }
    DealerCreate:
      type: object
      additionalProperties: false
      required: [name, region]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        region: { $ref: '#/components/schemas/Name' }
        phone: { type: string, maxLength: 30 }
        repId: { $ref: '#/components/schemas/NullableId' }
        creditLimit: { $ref: '#/components/schemas/NullableAmount' }
    DealerUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        region: { $ref: '#/components/schemas/Name' }
        phone: { type: string, maxLength: 30 }
        repId: { $ref: '#/components/schemas/ClearableId' }
        creditLimit: { $ref: '#/components/schemas/ClearableAmount' }
        active: { type: boolean }
    DealerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Dealer' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    Unit: { type: string, enum: [kg, L, bag] }
    Product:
      type: object
      required: [id, name, unit, unitPrice, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        unitPrice: { $ref: '#/components/schemas/Amount' }
        active: { type: boolean }
    ProductCreate:
      type: object
      additionalProperties: false
      required: [name, unit, unitPrice]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        unit: { $ref: '#/components/schemas/Unit' }
        unitPrice: { $ref: '#/components/schemas/Amount' }
    ProductUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        unit: { $ref: '#/components/schemas/Unit' }
        unitPrice: { $ref: '#/components/schemas/Amount' }
        active: { type: boolean }
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    EntityType: { type: string, enum: [order, collection, expense] }
    Action:
      description: >
        What the caller may do now. `approve` confirms a collection, and
        `advance` moves an order to its next production stage.
      type: string
      enum: [edit, delete, submit, approve, reject, advance]
    StatusEvent:
      type: object
      required: [from, to, byUserId, byUserName, at, note]
      properties:
        from:
          {
            type: string,
            description: Empty for the first event of a collection.,
          }
        to: { type: string }
        byUserId: { $ref: '#/components/schemas/Id' }
        byUserName: { type: string }
        at: { type: string, format: date-time }
        note:
          {
            type: string,
            description: 'The reason of a rejection, or the note on a stage change.',
          }
    TransitionRequest:
      type: object
      additionalProperties: false
      required: [to]
      properties:
        to: { type: string, maxLength: 30 }
        reason:
          description: Required for a rejection, 5 to 300 characters after trimming. On a stage change, an optional note of at most 300.
          type: string
          maxLength: 2000
        version: { type: integer, minimum: 1, maximum: 2147483647 }

    OrderStatus:
      type: string
      enum:
        [
          draft,
          submitted,
          approved,
          rejected,
          in_production,
          ready,
          dispatched,
          delivered,
        ]
    OrderLine:
      description: A factory manager receives no unitPrice and no lineTotal.
      type: object
      required: [productId, productName, unit, qty]
      properties:
        productId: { $ref: '#/components/schemas/Id' }
        productName: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        qty: { $ref: '#/components/schemas/Quantity' }
        unitPrice: { $ref: '#/components/schemas/Amount' }
        lineTotal: { $ref: '#/components/schemas/Amount' }
    Order:
      description: >
        A factory manager receives no subtotal, and no status event from before
        the approval, whose notes may name amounts. searchText is the number,
        the dealer name and the product names, normalized and joined by line
        feeds; it is not sent, since a client can derive it.
      type: object
      required:
        [
          id,
          number,
          dealerId,
          dealerName,
          createdBy,
          createdByName,
          lines,
          status,
          rejectionReason,
          note,
          approvedBy,
          submittedAt,
          approvedAt,
          createdAt,
          updatedAt,
          version,
          statusEvents,
          allowedActions,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: string, nullable: true, example: ORD-2027-00042 }
        dealerId: { $ref: '#/components/schemas/Id' }
        dealerName: { type: string }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdByName: { type: string }
        lines:
          { type: array, items: { $ref: '#/components/schemas/OrderLine' } }
        subtotal: { $ref: '#/components/schemas/Amount' }
        status: { $ref: '#/components/schemas/OrderStatus' }
        rejectionReason: { type: string, nullable: true }
        note: { type: string }
        approvedBy: { $ref: '#/components/schemas/NullableId' }
        submittedAt: { type: string, format: date-time, nullable: true }
        approvedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        version: { type: integer }
        statusEvents:
          { type: array, items: { $ref: '#/components/schemas/StatusEvent' } }
        allowedActions:
          { type: array, items: { $ref: '#/components/schemas/Action' } }
        approvalHints: { $ref: '#/components/schemas/ApprovalHints' }
    OrderLineInput:
      type: object
      additionalProperties: false
      required: [productId, qty]
      properties:
        productId: { $ref: '#/components/schemas/Id' }
        qty: { $ref: '#/components/schemas/Quantity' }
        unitPrice:
          description: The price that the user saw. The product's current price if absent.
          type: number
          x-go-type: decimal.Decimal
          x-go-type-import: { path: github.com/shopspring/decimal }
    OrderInput:
      type: object
      additionalProperties: false
      required: [dealerId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        dealerId: { $ref: '#/components/schemas/Id' }
        lines:
          {
            type: array,
            maxItems: 50,
            items: { $ref: '#/components/schemas/OrderLineInput' },
          }
        note: { type: string, maxLength: 1000 }
        shouldSubmit: { type: boolean }
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        delta: { $ref: '#/components/schemas/PageDelta' }

    StatusCount:
      type: object
      required: [status, count]
      properties:
        status: { type: string }
        count: { type: integer }
        amount: { $ref: '#/components/schemas/Amount' }
    Dashboard:
      description: >
        One entry per visible status, zeros included, except the final ones
        (delivered, confirmed, an approved or rejected expense). Each count
        equals the length of the list filtered by that status. A factory
        manager receives no amount.
      type: object
      required: [orders, collections, expenses]
      properties:
        orders:
          { type: array, items: { $ref: '#/components/schemas/StatusCount' } }
        collections:
          { type: array, items: { $ref: '#/components/schemas/StatusCount' } }
        expenses:
          { type: array, items: { $ref: '#/components/schemas/StatusCount' } }

    CollectionStatus: { type: string, enum: [pending, confirmed, rejected] }
    PaymentMode:
      { type: string, enum: [cash, cheque, bank_transfer, upi_other] }
    Collection:
      description: searchText is derived as for an order, from the number, the dealer name and the reference.
      type: object
      required:
        [
          id,
          number,
          dealerId,
          dealerName,
          orderId,
          orderNumber,
          amount,
          mode,
          reference,
          collectedOn,
          status,
          createdBy,
          createdByName,
          rejectionReason,
          decidedBy,
          submittedAt,
          createdAt,
          updatedAt,
          version,
          statusEvents,
          allowedActions,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: string, example: COL-2027-00017 }
        dealerId: { $ref: '#/components/schemas/Id' }
        dealerName: { type: string }
        orderId: { $ref: '#/components/schemas/NullableId' }
        orderNumber: { type: string, nullable: true }
        amount: { $ref: '#/components/schemas/Amount' }
        mode: { $ref: '#/components/schemas/PaymentMode' }
        reference: { type: string }
        collectedOn: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/CollectionStatus' }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdByName: { type: string }
        rejectionReason: { type: string, nullable: true }
        decidedBy: { $ref: '#/components/schemas/NullableId' }
        submittedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        version: { type: integer }
        statusEvents:
          { type: array, items: { $ref: '#/components/schemas/StatusEvent' } }
        allowedActions:
          { type: array, items: { $ref: '#/components/schemas/Action' } }
        approvalHints: { $ref: '#/components/schemas/ApprovalHints' }
    CollectionInput:
      type: object
      additionalProperties: false
      required: [dealerId, amount, mode, collectedOn]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        dealerId: { $ref: '#/components/schemas/Id' }
        orderId: { $ref: '#/components/schemas/NullableId' }
        amount: { $ref: '#/components/schemas/Amount' }
        mode: { $ref: '#/components/schemas/PaymentMode' }
        reference:
          {
            type: string,
            maxLength: 100,
            description: Required for a cheque or bank transfer.,
          }
        collectedOn: { $ref: '#/components/schemas/Date' }
        shouldSubmit:
          {
            type: boolean,
            description: A saved collection is pending whatever the value.,
          }
    CollectionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Collection' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        delta: { $ref: '#/components/schemas/PageDelta' }

    ExpenseStatus:
      { type: string, enum: [draft, submitted, approved, rejected] }
    ExpenseCategory:
      {
        type: string,
        enum: [travel, food, lodging, vehicle_maintenance, other],
      }
    ExpenseSubcategory:
      {
        type: string,
        enum: [engine_oil, brake_pad, tyre, battery, service, other],
      }
    Expense:
      description: amount and spentOn are null only on a draft.
      type: object
      required:
        [
          id,
          category,
          subcategories,
          vehicleId,
          vehicleRegistration,
          odometerKm,
          amount,
          spentOn,
          description,
          receiptUrl,
          status,
          createdBy,
          createdByName,
          rejectionReason,
          decidedBy,
          submittedAt,
          createdAt,
          updatedAt,
          version,
          statusEvents,
          allowedActions,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        subcategories:
          {
            type: array,
            items: { $ref: '#/components/schemas/ExpenseSubcategory' },
          }
        vehicleId: { $ref: '#/components/schemas/NullableId' }
        vehicleRegistration: { type: string, nullable: true }
        odometerKm: { type: integer, nullable: true }
        amount: { $ref: '#/components/schemas/NullableAmount' }
        spentOn: { type: string, format: date, nullable: true }
        description: { type: string }
        receiptUrl:
          {
            type: string,
            nullable: true,
            description: An API path that needs the bearer token. It changes when the receipt is replaced.,
          }
        status: { $ref: '#/components/schemas/ExpenseStatus' }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdByName: { type: string }
        rejectionReason: { type: string, nullable: true }
        decidedBy: { $ref: '#/components/schemas/NullableId' }
        submittedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        version: { type: integer }
        statusEvents:
          { type: array, items: { $ref: '#/components/schemas/StatusEvent' } }
        allowedActions:
          { type: array, items: { $ref: '#/components/schemas/Action' } }
        approvalHints: { $ref: '#/components/schemas/ApprovalHints' }
    ExpenseInput:
      type: object
      additionalProperties: false
      required: [category]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        subcategories:
          {
            type: array,
            maxItems: 6,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/ExpenseSubcategory' },
          }
        vehicleId: { $ref: '#/components/schemas/NullableId' }
        odometerKm:
          { type: integer, nullable: true, minimum: 0, maximum: 9999999 }
        amount: { $ref: '#/components/schemas/NullableAmount' }
        spentOn: { type: string, format: date, nullable: true }
        description: { type: string, maxLength: 1000 }
        shouldSubmit: { type: boolean }
    ExpensePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Expense' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        delta: { $ref: '#/components/schemas/PageDelta' }
    Receipt:
      type: object
      required: [receiptUrl]
      properties:
        receiptUrl: { type: string }

    ApprovalHints:
      description: Sent to admins on a pending record. overCreditLimitAmount is 0 within the limit, and absent for a dealer without one.
      type: object
      properties:
        overCreditLimitAmount: { $ref: '#/components/schemas/Amount' }
        duplicate: { $ref: '#/components/schemas/LikelyDuplicate' }
        distanceKm:
          {
            type: integer,
            description: The reading less the vehicle's last reading.,
          }
    LikelyDuplicate:
      type: object
      required: [id, match]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: string }
        match: { type: string, enum: [reference, amount_and_date] }
    Approval:
      description: Holds the one record that entityType names.
      type: object
      required: [entityType]
      properties:
        entityType: { $ref: '#/components/schemas/EntityType' }
        order: { $ref: '#/components/schemas/Order' }
        collection: { $ref: '#/components/schemas/Collection' }
        expense: { $ref: '#/components/schemas/Expense' }
    ApprovalPage:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Approval' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        counts: { $ref: '#/components/schemas/ApprovalCounts' }
    ApprovalCounts:
      type: object
      required: [order, collection, expense]
      properties:
        order: { type: integer }
        collection: { type: integer }
        expense: { type: integer }
    ProductionTotal:
      type: object
      required: [productId, productName, unit, qty, orderCount]
      properties:
        productId: { $ref: '#/components/schemas/Id' }
        productName: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        qty: { $ref: '#/components/schemas/Quantity' }
        orderCount: { type: integer }
    ProductionTotals:
      type: object
      required: [items]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/ProductionTotal' },
          }

    Vehicle:
      type: object
      required:
        [
          id,
          registration,
          model,
          assignedUserId,
          assignedUserName,
          lastOdometerKm,
          active,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        registration: { type: string }
        model: { type: string }
        assignedUserId: { $ref: '#/components/schemas/NullableId' }
        assignedUserName: { type: string, nullable: true }
        lastOdometerKm: { type: integer }
        active: { type: boolean }
    VehicleCreate:
      type: object
      additionalProperties: false
      required: [registration, model]
      properties:
        registration: { type: string, minLength: 1, maxLength: 30 }
        model: { $ref: '#/components/schemas/Name' }
        assignedUserId: { $ref: '#/components/schemas/NullableId' }
        lastOdometerKm: { type: integer, minimum: 0, maximum: 9999999 }
    VehicleUpdate:
      type: object
      additionalProperties: false
      properties:
        registration: { type: string, minLength: 1, maxLength: 30 }
        model: { $ref: '#/components/schemas/Name' }
        assignedUserId: { $ref: '#/components/schemas/ClearableId' }
        lastOdometerKm: { type: integer, minimum: 0, maximum: 9999999 }
        active: { type: boolean }
    VehiclePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    AgeingBucket:
      type: object
      required: [fromDays, toDays, amount]
      properties:
        fromDays: { type: integer }
        toDays: { type: integer, nullable: true }
        amount: { $ref: '#/components/schemas/Amount' }
    Balance:
      description: outstandingAmount is negative for an advance. availableCredit is null without a limit, and negative past it. The buckets are 0-30, 31-60, 61-90 and over 90 days.
      type: object
      required:
        [
          dealerId,
          outstandingAmount,
          pendingAmount,
          availableCredit,
          ageingBuckets,
        ]
      properties:
        dealerId: { $ref: '#/components/schemas/Id' }
        outstandingAmount: { $ref: '#/components/schemas/Amount' }
        pendingAmount: { $ref: '#/components/schemas/Amount' }
        availableCredit: { $ref: '#/components/schemas/NullableAmount' }
        ageingBuckets:
          { type: array, items: { $ref: '#/components/schemas/AgeingBucket' } }
    BalancePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Balance' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AdjustmentKind:
      {
        type: string,
        enum: [opening_balance, returned_cheque, credit_note, correction],
      }
    AdjustmentInput:
      description: A positive amount raises what the dealer owes. A returned cheque is positive, a credit note negative, and none is zero.
      type: object
      additionalProperties: false
      required: [id, kind, amount, effectiveOn, reason]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AdjustmentKind' }
        amount: { $ref: '#/components/schemas/Amount' }
        effectiveOn: { $ref: '#/components/schemas/Date' }
        reason: { type: string, minLength: 1, maxLength: 300 }
    StatementEntry:
      description: amount is signed, and balance is the running balance after this entry.
      type: object
      required: [type, id, date, amount, balance]
      properties:
        type: { type: string, enum: [order, collection, adjustment] }
        id: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/Date' }
        number: { type: string }
        mode: { $ref: '#/components/schemas/PaymentMode' }
        kind: { $ref: '#/components/schemas/AdjustmentKind' }
        reason: { type: string }
        amount: { $ref: '#/components/schemas/Amount' }
        balance: { $ref: '#/components/schemas/Amount' }
    Statement:
      type: object
      required: [openingBalance, closingBalance, items, nextCursor]
      properties:
        openingBalance: { $ref: '#/components/schemas/Amount' }
        closingBalance: { $ref: '#/components/schemas/Amount' }
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/StatementEntry' },
          }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    MonthTotal:
      type: object
      required: [month, amount]
      properties:
        month: { type: string, example: 2027-01 }
        amount: { $ref: '#/components/schemas/Amount' }
    Summary:
      description: from and to are the first and last dates of this month. months holds the approved amounts of six months, ending with this one.
      type: object
      required:
        [
          from,
          to,
          approvedAmount,
          approvedCount,
          collectedAmount,
          outstandingAmount,
          months,
        ]
      properties:
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        approvedAmount: { $ref: '#/components/schemas/Amount' }
        approvedCount: { type: integer }
        collectedAmount: { $ref: '#/components/schemas/Amount' }
        outstandingAmount: { $ref: '#/components/schemas/Amount' }
        months:
          { type: array, items: { $ref: '#/components/schemas/MonthTotal' } }
    ReportGroup:
      description: qty is present for a product whose lines all have one unit.
      type: object
      required: [key, amount]
      properties:
        key:
          description: A month as YYYY-MM, a mode, a category, or the ID of a dealer, a product or the records' creator.
          type: string
        name: { type: string, description: Present if key is an ID. }
        detail:
          {
            type: string,
            description: "A dealer's region, a product's unit or a user's role.",
          }
        count:
          {
            type: integer,
            description: The number of records. Absent for a product.,
          }
        amount: { $ref: '#/components/schemas/Amount' }
        qty: { $ref: '#/components/schemas/Quantity' }
    Report:
      description: items is empty without groupBy. Months are chronological, include zeros and fit one page; other groups are sorted by amount, largest first.
      type: object
      required: [count, amount, items, nextCursor]
      properties:
        count: { type: integer }
        amount: { $ref: '#/components/schemas/Amount' }
        items:
          { type: array, items: { $ref: '#/components/schemas/ReportGroup' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    ImportError:
      type: object
      required: [row, message]
      properties:
        row:
          {
            type: integer,
            description: 'The number that a spreadsheet shows, or 0 for the file as a whole.',
          }
        message:
          {
            type: string,
            description: 'The cause and its fix, worded for the user.',
          }
    ImportFieldChange:
      description: An amount is a decimal string. An empty string is no value.
      type: object
      required: [field, before, after]
      properties:
        field:
          {
            type: string,
            enum: [phone, creditLimit, rep, openingBalance, unitPrice],
          }
        before: { type: string }
        after: { type: string }
    ImportChange:
      type: object
      required: [row, name, detail, fields]
      properties:
        row: { type: integer }
        name: { type: string }
        detail:
          { type: string, description: A dealer's region or a product's unit. }
        fields:
          {
            type: array,
            items: { $ref: '#/components/schemas/ImportFieldChange' },
          }
    ImportResult:
      description: created and updated list at most 1,000 rows each. If an import that is not a dry run has errors, its counts are 0.
      type: object
      required:
        [
          createdCount,
          updatedCount,
          unchangedCount,
          errors,
          created,
          updated,
          ignoredColumns,
        ]
      properties:
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        errors:
          { type: array, items: { $ref: '#/components/schemas/ImportError' } }
        created:
          { type: array, items: { $ref: '#/components/schemas/ImportChange' } }
        updated:
          { type: array, items: { $ref: '#/components/schemas/ImportChange' } }
        ignoredColumns: { type: array, items: { type: string } }

    Notification:
      description: Holds no amount.
      type: object
      required:
        [
          id,
          entityType,
          entityId,
          status,
          number,
          subject,
          actorName,
          note,
          createdAt,
          isRead,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        entityType: { $ref: '#/components/schemas/EntityType' }
        entityId: { $ref: '#/components/schemas/Id' }
        status:
          { type: string, description: The status that the record entered. }
        number: { type: string, nullable: true }
        subject:
          {
            type: string,
            description: The dealer's name or the expense's category.,
          }
        actorName: { type: string }
        note: { type: string }
        createdAt: { type: string, format: date-time }
        isRead: { type: boolean }
    NotificationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        unreadCount: { type: integer, description: Counted up to 1000. }
    NotificationSelection:
      description: Every notification of the user if ids is absent.
      type: object
      additionalProperties: false
      properties:
        ids:
          {
            type: array,
            maxItems: 500,
            items: { $ref: '#/components/schemas/Id' },
          }
    PushTokenRequest:
      type: object
      additionalProperties: false
      required: [pushToken]
      properties:
        pushToken: { type: string, minLength: 1, maxLength: 200 }
    CachedResponse:
      type: object
      additionalProperties: false
      required: [url, etag]
      properties:
        url:
          description: The path and query of a GET that the app caches.
          type: string
          maxLength: 1100
          pattern: '^/(orders|collections|expenses|dealers|products|vehicles|balances|notifications|dashboard|reports/summary|production/totals)(\?[A-Za-z0-9_%&=-]*)?$'
        etag: { type: string, minLength: 1, maxLength: 100 }
    CacheValidationRequest:
      type: object
      additionalProperties: false
      required: [responses]
      properties:
        responses:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/CachedResponse' }
    CacheValidation:
      type: object
      required: [staleUrls]
      properties:
        staleUrls: { type: array, items: { type: string } }
    PageDelta:
      description: How a page differs from the items that X-Known-Items names. A hash covers every field of its item.
      type: object
      required: [itemHashes, removedHashes]
      properties:
        itemHashes:
          description: The hash of each of `items`, in their order.
          type: array
          items: { type: string }
        removedHashes:
          description: The known hashes whose items changed or left the page.
          type: array
          items: { type: string }
    SocketAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
        pushToken: { type: string }
    SocketEvent:
      description: The event `ready` follows authentication. `change` carries entityType and id. `notification` sets shouldShowBanner on the connection that holds the user's pushToken. `resync` means that events may have been missed. `heartbeat` comes every 30 s, since a phone's WebSocket doesn't expose pings.
      type: object
      required: [type]
      properties:
        type:
          {
            type: string,
            enum: [ready, change, notification, resync, heartbeat],
          }
        entityType:
          {
            type: string,
            enum: [order, collection, expense, dealer, product, vehicle],
          }
        id: { $ref: '#/components/schemas/Id' }
        notification: { $ref: '#/components/schemas/Notification' }
        shouldShowBanner: { type: boolean }
