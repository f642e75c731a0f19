openapi: 3.0.3
info:
  title: Tillsight API
  version: 1.0.0
  description: |
    The API between the Tillsight app and its server.

    - Array parameters are comma-separated.
    - A list is `{items, next_cursor}`, newest first. `next_cursor` is null on the last page.
    - `from` and `to` are inclusive calendar dates in each store's time zone. An omitted bound is unbounded.
    - Amounts are in the minor units of `currency`, as the register sent them.
    - A missing record and a record outside the caller's stores return the same 404.
    - The public evidence page under `/e/{token}` is HTML and is not described here.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness probe and the app's reachability check
      security: []
      responses:
        '200':
          description: The process serves requests.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness probe
      security: []
      responses:
        '200':
          description: PostgreSQL is reachable.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: signIn
      summary: Start a session
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      summary: End the session and delete its device token
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getAccount
      summary: The caller's profile, organization and current stores
      responses:
        '200':
          description: The caller's account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Error' }

  /alerts:
    get:
      operationId: listAlerts
      summary: The alert feed, ordered by raised_at
      parameters:
        - $ref: '#/components/parameters/Types'
        - $ref: '#/components/parameters/CashierID'
        - $ref: '#/components/parameters/StoreIDs'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Status'
        - $ref: '#/components/parameters/MinAmountCents'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of alerts.
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /alerts/count:
    get:
      operationId: countAlerts
      summary: Count the alerts that match the feed's filters, up to 1,000
      parameters:
        - $ref: '#/components/parameters/Types'
        - $ref: '#/components/parameters/CashierID'
        - $ref: '#/components/parameters/StoreIDs'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Status'
        - $ref: '#/components/parameters/MinAmountCents'
      responses:
        '200':
          description: The capped counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertCount' } } }
        default: { $ref: '#/components/responses/Error' }
  /alerts/stream:
    get:
      operationId: streamEvents
      summary: Server-sent events for the caller's stores
      description: |
        Each StreamEvent is one message: `id` is its id, `event` its type and `data` its JSON.
        A `heartbeat` message is sent once the catch-up is complete, and then every 15 s.
        A `refetch_required` message means that events after the cursor were pruned; its `id` is the new cursor.
        `Last-Event-ID` takes precedence over `after_event_id`. Without either, only future events are sent.
      parameters:
        - { name: after_event_id, in: query, schema: { $ref: '#/components/schemas/EventID' } }
        - { name: Last-Event-ID, in: header, schema: { $ref: '#/components/schemas/EventID' } }
      responses:
        '200':
          description: The event stream.
          content: { text/event-stream: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /alerts/events:
    get:
      operationId: listEvents
      summary: Polling fallback for the stream, oldest first
      parameters:
        - { name: after_event_id, in: query, required: true, schema: { $ref: '#/components/schemas/EventID' } }
      responses:
        '200':
          description: The events after the cursor.
          content: { application/json: { schema: { $ref: '#/components/schemas/StreamEventPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /alerts/{id}:
    get:
      operationId: getAlert
      summary: One alert
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The alert.
          content: { application/json: { schema: { $ref: '#/components/schemas/Alert' } } }
        default: { $ref: '#/components/responses/Error' }

  /transactions:
    get:
      operationId: listTransactions
      summary: Several transactions by id; missing and inaccessible ids are omitted
      parameters:
        - name: ids
          in: query
          required: true
          explode: false
          schema: { type: array, minItems: 1, maxItems: 50, items: { type: string, format: uuid } }
      responses:
        '200':
          description: The transactions.
          content: { application/json: { schema: { $ref: '#/components/schemas/TransactionPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}:
    get:
      operationId: getTransaction
      summary: One transaction with its receipt, journal, alerts, clips and reviews
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The transaction.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transaction' } } }
        default: { $ref: '#/components/responses/Error' }

  /clips/{id}/playback:
    get:
      operationId: getClipPlayback
      summary: A one-hour video URL; 409 unless the clip is ready
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The signed URL.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignedURL' } } }
        default: { $ref: '#/components/responses/Error' }
  /clips/{id}/thumbnail:
    get:
      operationId: getClipThumbnail
      summary: A one-hour thumbnail URL, to replace an expired thumbnail_url; 409 without a thumbnail
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The signed URL.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignedURL' } } }
        default: { $ref: '#/components/responses/Error' }

  /reviews:
    get:
      operationId: listReviews
      summary: The review log, ordered by reviewed_at
      parameters:
        - { name: scope, in: query, schema: { $ref: '#/components/schemas/ReviewScope' } }
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of reviews.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReview
      summary: Record the caller's review of an alert
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewInput' } } }
      responses:
        '200':
          description: The review. A duplicate returns the existing one.
          content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
        default: { $ref: '#/components/responses/Error' }

  /cashiers:
    get:
      operationId: listCashiers
      summary: Search cashiers by name or POS code, ignoring case and accents; ordered by name
      parameters:
        - { name: query, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 80, pattern: '^[^\x00]*$' } }
        - $ref: '#/components/parameters/StoreIDs'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of cashiers.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashierPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /cashiers/stats:
    get:
      operationId: listCashierStats
      summary: Each cashier's rate of flagged transactions against the same store's other cashiers, most unusual first
      description: Covers at most 100 stores. A caller with more must pass `stores`, or gets `too_many_stores`.
      parameters:
        - { name: days, in: query, schema: { type: integer, enum: [7, 30], default: 30 } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/AlertType' } }
        - $ref: '#/components/parameters/StoreIDs'
        - $ref: '#/components/parameters/CashierID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of statistics.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashierStatsPage' } } }
        default: { $ref: '#/components/responses/Error' }

  /evidence:
    get:
      operationId: listEvidencePackages
      summary: The caller's evidence packages, ordered by created_at
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of packages.
          content: { application/json: { schema: { $ref: '#/components/schemas/EvidencePackagePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEvidencePackage
      summary: Archive a transaction and its clips behind a link
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EvidencePackageInput' } } }
      responses:
        '200':
          description: The package. A retry with the same id returns the existing one.
          content: { application/json: { schema: { $ref: '#/components/schemas/EvidencePackage' } } }
        default: { $ref: '#/components/responses/Error' }
  /evidence/{id}/revoke:
    post:
      operationId: revokeEvidencePackage
      summary: End access through the package's link
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The revoked package.
          content: { application/json: { schema: { $ref: '#/components/schemas/EvidencePackage' } } }
        default: { $ref: '#/components/responses/Error' }
  /evidence/{id}/download:
    get:
      operationId: downloadEvidencePackage
      summary: The creator's own ZIP, in any status
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The clips, report, manifest and checksums.
          content: { application/zip: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }

  /devices:
    put:
      operationId: putDevice
      summary: Register the session's push token and muted alert types
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Device' } } }
      responses:
        '204': { description: The device is registered. }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 1024 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 50 } }
    From: { name: from, in: query, schema: { type: string, format: date } }
    To: { name: to, in: query, schema: { type: string, format: date } }
    Status: { name: status, in: query, schema: { $ref: '#/components/schemas/AlertStatus' } }
    CashierID: { name: cashier, in: query, schema: { type: string, format: uuid } }
    Types:
      name: types
      in: query
      explode: false
      schema: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/AlertType' } }
    StoreIDs:
      name: stores
      in: query
      description: Intersected with the caller's stores.
      explode: false
      schema: { type: array, maxItems: 100, items: { type: string, format: uuid } }
    MinAmountCents:
      name: min_amount_cents
      in: query
      description: Compared with the absolute value of amount_cents.
      schema: { type: integer, format: int32, minimum: 0 }

  responses:
    Error:
      description: An error. ErrorCode lists the status of each code.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        clip_id: { type: string, format: uuid, description: The clip that caused clip_not_ready or archive_failed. }
    ErrorCode:
      type: string
      description: |
        400: invalid_request, too_many_stores. 401: invalid_credentials, unauthenticated. 403: account_disabled.
        404: not_found. 405: method_not_allowed. 409: clip_not_ready, id_conflict. 413: body_too_large.
        429: too_many_attempts, too_many_streams. 500: internal_error. 502: archive_failed. 503: unavailable.
      enum:
        - invalid_request
        - too_many_stores
        - invalid_credentials
        - unauthenticated
        - account_disabled
        - not_found
        - method_not_allowed
        - clip_not_ready
        - id_conflict
        - body_too_large
        - too_many_attempts
        - too_many_streams
        - internal_error
        - archive_failed
        - unavailable
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    AlertType: { type: string, enum: [no_sale, void, refund, price_override] }
    AlertStatus: { type: string, enum: [new, reviewed] }
    ClipStatus: { type: string, enum: [processing, ready, failed] }
    ReviewScope: { type: string, enum: [mine, team], default: team }
    EventID: { type: integer, format: int64, minimum: 0 }
    Zone:
      type: object
      description: The store's time zone at one instant. A field named `x_zone` describes the instant `x`.
      required: [abbreviation, utc_offset_minutes]
      properties:
        abbreviation: { type: string, example: CST }
        utc_offset_minutes: { type: integer, example: -360 }
    SignedURL:
      type: object
      required: [url, expires_at]
      properties:
        url: { type: string }
        expires_at: { type: string, format: date-time }

    Credentials:
      type: object
      required: [phone, password]
      properties:
        phone: { type: string, pattern: '^\+[1-9][0-9]{1,14}$', description: E.164. }
        password: { type: string, minLength: 1, maxLength: 1024 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/UserProfile' }
    UserProfile:
      type: object
      required: [id, org_id, phone, display_name, role, store_ids, active]
      properties:
        id: { type: string }
        org_id: { type: string, format: uuid }
        phone: { type: string }
        display_name: { type: string }
        role: { type: string, enum: [reviewer, admin] }
        store_ids: { type: array, items: { type: string, format: uuid } }
        active: { type: boolean }
    Organization:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    Store:
      type: object
      required: [id, name, code, timezone, current_zone, currency]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        code: { type: string, nullable: true }
        timezone: { type: string }
        current_zone: { $ref: '#/components/schemas/Zone' }
        currency: { type: string, nullable: true, description: The currency of the store's latest transaction. }
    Account:
      type: object
      required: [user, organization, stores, push_enabled]
      properties:
        user: { $ref: '#/components/schemas/UserProfile' }
        organization: { $ref: '#/components/schemas/Organization' }
        stores: { type: array, description: Ordered by name., items: { $ref: '#/components/schemas/Store' } }
        push_enabled: { type: boolean, description: False when the server has no push gateway. }

    Alert:
      type: object
      description: The clip fields describe the transaction's first ready clip, else a processing one, else a failed one.
      required:
        - id
        - transaction_id
        - store_id
        - store_name
        - register_label
        - cashier_id
        - cashier_name
        - type
        - raised_at
        - raised_at_zone
        - amount_cents
        - currency
        - status
      properties:
        id: { type: string, format: uuid }
        transaction_id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        store_name: { type: string }
        register_label: { type: string }
        cashier_id: { type: string, format: uuid, nullable: true }
        cashier_name: { type: string, nullable: true }
        type: { $ref: '#/components/schemas/AlertType' }
        raised_at: { type: string, format: date-time }
        raised_at_zone: { $ref: '#/components/schemas/Zone' }
        amount_cents: { type: integer, format: int32 }
        currency: { type: string }
        status: { $ref: '#/components/schemas/AlertStatus' }
        clip_id: { type: string, format: uuid }
        clip_status: { $ref: '#/components/schemas/ClipStatus' }
        thumbnail_url: { type: string, description: Valid for one hour. }
    AlertPage:
      type: object
      required: [items, next_cursor, last_event_id]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        next_cursor: { type: string, nullable: true }
        last_event_id: { $ref: '#/components/schemas/EventID' }
    AlertCount:
      type: object
      required: [count, no_video_count, is_capped]
      properties:
        count: { type: integer }
        no_video_count: { type: integer, description: Counted alerts whose transaction has no ready clip. }
        is_capped: { type: boolean, description: 'True when counting stopped at 1,000.' }

    StreamEvent:
      type: object
      description: '`alert` is present for alert_created and alert_reviewed. alert_reviewed is sent for every new review.'
      required: [id, type, store_id, transaction_id]
      properties:
        id: { $ref: '#/components/schemas/EventID' }
        type: { type: string, enum: [alert_created, alert_reviewed, clip_updated] }
        store_id: { type: string, format: uuid }
        transaction_id: { type: string, format: uuid }
        alert: { $ref: '#/components/schemas/StreamAlert' }
    StreamAlert:
      type: object
      description: The fields of an alert that the feed filters on.
      required: [id, type, cashier_id, raised_at, raised_at_zone, amount_cents, status]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/AlertType' }
        cashier_id: { type: string, format: uuid, nullable: true }
        raised_at: { type: string, format: date-time }
        raised_at_zone: { $ref: '#/components/schemas/Zone' }
        amount_cents: { type: integer, format: int32 }
        status: { $ref: '#/components/schemas/AlertStatus' }
    StreamEventPage:
      type: object
      required: [items, last_event_id, has_more, refetch_required]
      properties:
        items: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/StreamEvent' } }
        last_event_id: { $ref: '#/components/schemas/EventID' }
        has_more: { type: boolean }
        refetch_required: { type: boolean, description: 'True when the cursor is unknown, or events after it were pruned.' }

    Transaction:
      type: object
      required:
        - id
        - store_id
        - store_name
        - register_id
        - register_label
        - cashier_id
        - cashier_name
        - receipt_number
        - started_at
        - started_at_zone
        - ended_at
        - total_cents
        - tax_cents
        - currency
        - lines
        - tenders
        - journal_events
        - alerts
        - clips
        - reviews
      properties:
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        store_name: { type: string }
        register_id: { type: string, format: uuid }
        register_label: { type: string }
        cashier_id: { type: string, format: uuid, nullable: true }
        cashier_name: { type: string, nullable: true }
        receipt_number: { type: string, nullable: true }
        started_at: { type: string, format: date-time }
        started_at_zone: { $ref: '#/components/schemas/Zone' }
        ended_at: { type: string, format: date-time }
        total_cents: { type: integer, format: int32 }
        tax_cents: { type: integer, format: int32, nullable: true }
        currency: { type: string }
        lines: { type: array, description: Ordered by seq., items: { $ref: '#/components/schemas/ReceiptLine' } }
        tenders: { type: array, items: { $ref: '#/components/schemas/Tender' } }
        journal_events: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/JournalEvent' } }
        alerts: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/Alert' } }
        clips: { type: array, description: Ordered by camera_label., items: { $ref: '#/components/schemas/Clip' } }
        reviews: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/Review' } }
    TransactionPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Transaction' } }
        next_cursor: { type: string, nullable: true, description: Always null. }
    ReceiptLine:
      type: object
      required: [id, seq, description, qty, unit_price_cents, unit_price_mills, line_total_cents, flag, original_price_cents]
      properties:
        id: { type: string, format: uuid }
        seq: { type: integer, format: int32 }
        description: { type: string }
        qty: { type: string, description: A decimal number., example: '12.345' }
        unit_price_cents: { type: integer, format: int32 }
        unit_price_mills: { type: integer, format: int32, nullable: true, description: Tenths of a minor unit. }
        line_total_cents: { type: integer, format: int32 }
        flag: { type: string, enum: [none, void, override, refund] }
        original_price_cents: { type: integer, format: int32, nullable: true }
    Tender:
      type: object
      required: [id, kind, amount_cents]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [cash, card, fuel_card, other] }
        amount_cents: { type: integer, format: int32 }
    JournalEvent:
      type: object
      required: [id, at, kind, receipt_line_id]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        kind: { type: string, enum: [scan, void, override, refund, no_sale, tender, drawer_open] }
        receipt_line_id: { type: string, format: uuid, nullable: true }
    Clip:
      type: object
      required: [id, camera_label, starts_at, starts_at_zone, duration_s, status]
      properties:
        id: { type: string, format: uuid }
        camera_label: { type: string }
        starts_at: { type: string, format: date-time }
        starts_at_zone: { $ref: '#/components/schemas/Zone' }
        duration_s: { type: integer, format: int32 }
        status: { $ref: '#/components/schemas/ClipStatus' }
        thumbnail_url: { type: string, description: Valid for one hour. }

    ReviewInput:
      type: object
      required: [alert_id]
      properties:
        alert_id: { type: string, format: uuid }
        reviewed_at: { type: string, format: date-time, description: 'Clamped to [raised_at, now]. Defaults to now.' }
    Review:
      type: object
      required:
        - id
        - alert_id
        - alert_type
        - transaction_id
        - transaction_deleted
        - store_id
        - store_name
        - user_id
        - user_display_name
        - reviewed_at
        - reviewed_at_zone
        - source
      properties:
        id: { type: string, format: uuid }
        alert_id: { type: string, format: uuid }
        alert_type: { $ref: '#/components/schemas/AlertType' }
        transaction_id: { type: string, format: uuid }
        transaction_deleted: { type: boolean, description: True once the store platform has deleted the transaction. }
        store_id: { type: string, format: uuid }
        store_name: { type: string }
        user_id: { type: string }
        user_display_name: { type: string }
        reviewed_at: { type: string, format: date-time }
        reviewed_at_zone: { $ref: '#/components/schemas/Zone' }
        source: { type: string, enum: [clip_watch] }
    ReviewPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        next_cursor: { type: string, nullable: true }

    Cashier:
      type: object
      required: [id, name, pos_code, store_id, store_name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        pos_code: { type: string }
        store_id: { type: string, format: uuid }
        store_name: { type: string }
    CashierPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Cashier' } }
        next_cursor: { type: string, nullable: true }
    CurrencyAmount:
      type: object
      required: [currency, amount_cents]
      properties:
        currency: { type: string }
        amount_cents: { type: integer, format: int64, description: The sum of the alerts' absolute amounts. }
    CashierStats:
      type: object
      description: One cashier's figures at one store. A transaction is flagged when it has at least one matching alert.
      required:
        - cashier
        - from
        - transaction_count
        - flagged_transaction_count
        - other_transaction_count
        - other_flagged_transaction_count
        - alert_count
        - amounts
        - rate_ratio
        - assessment
      properties:
        cashier: { $ref: '#/components/schemas/Cashier' }
        from: { type: string, format: date, description: The first store-local day of the period. }
        transaction_count: { type: integer }
        flagged_transaction_count: { type: integer }
        other_transaction_count: { type: integer }
        other_flagged_transaction_count: { type: integer }
        alert_count: { type: integer }
        amounts: { type: array, items: { $ref: '#/components/schemas/CurrencyAmount' } }
        rate_ratio:
          type: number
          format: double
          nullable: true
          description: Null when no comparison is made, or when the other cashiers have no flagged transaction.
        assessment: { type: string, enum: [unusually_high, typical, too_few_transactions, no_other_cashiers] }
    CashierStatsPage:
      type: object
      required: [items, next_cursor, alert_count, amounts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CashierStats' } }
        next_cursor: { type: string, nullable: true }
        alert_count: { type: integer, description: 'All matching alerts in the stores, including those with no cashier.' }
        amounts: { type: array, items: { $ref: '#/components/schemas/CurrencyAmount' } }

    EvidencePackageInput:
      type: object
      required: [id, transaction_id, title, clip_ids, expires_in_days]
      properties:
        id: { type: string, format: uuid, description: 'Chosen by the client, so that a retry is idempotent.' }
        transaction_id: { type: string, format: uuid }
        title: { type: string, minLength: 3, maxLength: 80, pattern: '^[^\x00]*$' }
        note: { type: string, nullable: true, maxLength: 500, pattern: '^[^\x00]*$' }
        clip_ids: { type: array, minItems: 1, maxItems: 32, uniqueItems: true, items: { type: string, format: uuid } }
        expires_in_days: { type: integer, enum: [7, 30, 90] }
    EvidencePackage:
      type: object
      required:
        - id
        - transaction_id
        - transaction_deleted
        - store_id
        - store_name
        - created_by
        - title
        - note
        - clip_ids
        - url
        - status
        - created_at
        - created_at_zone
        - expires_at
        - expires_at_zone
        - open_count
      properties:
        id: { type: string, format: uuid }
        transaction_id: { type: string, format: uuid }
        transaction_deleted: { type: boolean, description: True once the store platform has deleted the transaction. }
        store_id: { type: string, format: uuid }
        store_name: { type: string }
        created_by: { type: string }
        title: { type: string }
        note: { type: string, nullable: true }
        clip_ids: { type: array, items: { type: string, format: uuid } }
        url: { type: string }
        status: { type: string, enum: [active, expired, revoked] }
        created_at: { type: string, format: date-time }
        created_at_zone: { $ref: '#/components/schemas/Zone' }
        expires_at: { type: string, format: date-time }
        expires_at_zone: { $ref: '#/components/schemas/Zone' }
        revoked_at: { type: string, format: date-time }
        revoked_at_zone: { $ref: '#/components/schemas/Zone' }
        open_count: { type: integer }
        last_downloaded_at: { type: string, format: date-time }
        last_downloaded_at_zone: { $ref: '#/components/schemas/Zone' }
        thumbnail_url: { type: string, description: Valid for one hour. }
    EvidencePackagePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EvidencePackage' } }
        next_cursor: { type: string, nullable: true }

    Device:
      type: object
      required: [token, platform, muted_types]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024, pattern: '^[\x21-\x7e]+$' }
        platform: { type: string, enum: [ios, android] }
        muted_types: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/AlertType' } }
