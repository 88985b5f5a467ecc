openapi: 3.0.3
info:
  title: Nojor API
  version: '1'
paths:
  /assets:
    get:
      operationId: assets_list
      description: Assets that match `q`, ignoring case, Unicode form and digit script.
      parameters:
      - in: query
        name: agencyId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: page
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 1
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
        description: Words of an asset's or a component's name, or a code or part
          of one.
      tags:
      - assets
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssetMatchPage'
          description: ''
  /assets/{id}:
    get:
      operationId: assets_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - assets
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
  /assets/by-qr/{code}:
    get:
      operationId: assets_by_qr_retrieve
      description: The asset with a scanned or typed code. 404 means that the code
        is not registered.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - assets
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
  /auth/code:
    post:
      operationId: auth_code_create
      description: Mail a six-digit sign-in code to a citizen.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequestRequest'
        required: true
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '204':
          description: No response body
  /auth/login:
    post:
      operationId: auth_login_create
      description: Sign in a member of staff.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: ''
  /auth/logout:
    post:
      operationId: auth_logout_create
      description: End the session of this refresh token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '204':
          description: No response body
  /auth/password:
    post:
      operationId: auth_password_create
      description: Change the password, end every session and start a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: ''
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Extend the session by 30 days and issue new tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: ''
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: Sign in a citizen. The first sign-in of an address creates its
        account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: ''
  /contracts:
    get:
      operationId: contracts_list
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: projectId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractPage'
          description: ''
  /contracts/{id}:
    get:
      operationId: contracts_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
  /contracts/{id}/bill-figures:
    get:
      operationId: contracts_bill_figures_retrieve
      description: The limit calculation of a draft on this contract, before it is
        saved.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: progressPct
        schema:
          type: integer
          maximum: 100
          minimum: 0
        description: The highest among the draft's approved updates.
        required: true
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillFigures'
          description: ''
  /health:
    get:
      operationId: health_retrieve
      description: Answers 200 when the database is reachable.
      tags:
      - health
      security:
      - {}
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
  /history:
    get:
      operationId: history_list
      description: The agency's history, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: entityId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: entityType
        schema:
          enum:
          - agency
          - api_key
          - asset
          - component
          - contract
          - field_update
          - package
          - payment_record
          - programme
          - project
          - public_report
          - site
          - survey_response
          - survey_template
          - task
          - tender
          - user
          type: string
          x-spec-enum-id: 74227c276e2c5e51
          minLength: 1
        description: |-
          * `agency` - agency
          * `api_key` - api_key
          * `asset` - asset
          * `component` - component
          * `contract` - contract
          * `field_update` - field_update
          * `package` - package
          * `payment_record` - payment_record
          * `programme` - programme
          * `project` - project
          * `public_report` - public_report
          * `site` - site
          * `survey_response` - survey_response
          * `survey_template` - survey_template
          * `task` - task
          * `tender` - tender
          * `user` - user
      - in: query
        name: fromDate
        schema:
          type: string
          format: date
      - in: query
        name: projectId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: toDate
        schema:
          type: string
          format: date
      tags:
      - history
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryEntryCursorPage'
          description: ''
  /integration/changes:
    get:
      operationId: integration_changes_retrieve
      description: Changes to the projects, progress, reports and bills of the key's
        agency.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          default: '0.0'
          pattern: ^[0-9]{1,18}\.[0-9]{1,18}$
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 100
      tags:
      - integration
      security:
      - apiKey: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedPage'
          description: ''
  /map/pins:
    get:
      operationId: map_pins_retrieve
      description: The pins in a viewport. A layer with over 500 there returns weighted
        points instead.
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: west,south,east,north in degrees.
        required: true
      - in: query
        name: category
        schema:
          type: array
          items:
            enum:
            - pothole
            - broken_road
            - blocked_drain
            - waterlogging
            - water_supply
            - footpath
            - streetlight
            - sanitation
            - other
            type: string
            description: |-
              * `pothole` - pothole
              * `broken_road` - broken_road
              * `blocked_drain` - blocked_drain
              * `waterlogging` - waterlogging
              * `water_supply` - water_supply
              * `footpath` - footpath
              * `streetlight` - streetlight
              * `sanitation` - sanitation
              * `other` - other
            x-spec-enum-id: 8d81e215dbc89b5f
      - in: query
        name: isWeighted
        schema:
          type: boolean
          default: true
        description: If false, a layer with over 500 records returns 500 of them.
      - in: query
        name: layer
        schema:
          type: array
          items:
            enum:
            - reports
            - assets
            - sites
            - projects
            type: string
            description: |-
              * `reports` - reports
              * `assets` - assets
              * `sites` - sites
              * `projects` - projects
            x-spec-enum-id: b482d1a0cf05e5f6
        description: The default is every layer. Sites and projects are empty for
          the public.
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - submitted
            - acknowledged
            - assigned
            - in_progress
            - fixed
            - rejected
            - duplicate
            type: string
            description: |-
              * `submitted` - submitted
              * `acknowledged` - acknowledged
              * `assigned` - assigned
              * `in_progress` - in_progress
              * `fixed` - fixed
              * `rejected` - rejected
              * `duplicate` - duplicate
            x-spec-enum-id: 05e131c87f9b0f9b
      tags:
      - map
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapPins'
          description: ''
  /me:
    get:
      operationId: me_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
    patch:
      operationId: me_partial_update
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
    delete:
      operationId: me_destroy
      description: Delete a citizen's account. Its reports remain, unlinked.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '204':
          description: No response body
  /me/device-records:
    get:
      operationId: me_device_records_retrieve
      description: What this phone sent and followed with no account.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceRecords'
          description: ''
    post:
      operationId: me_device_records_create
      description: Attach this phone's anonymous reports, follows and notifications
        to the account.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '204':
          description: No response body
  /me/reports:
    get:
      operationId: me_reports_list
      description: The reports that the caller sent, or the other reports that the
        caller follows.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: relation
        schema:
          enum:
          - own
          - followed
          type: string
          x-spec-enum-id: f3d058e1bbcf31cd
          default: own
          minLength: 1
        description: |-
          * `own` - own
          * `followed` - followed
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportSummaryCursorPage'
          description: ''
  /media:
    post:
      operationId: media_create
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
  /media/{id}:
    get:
      operationId: media_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: signature
        schema:
          type: string
          minLength: 1
          default: ''
          maxLength: 100
      tags:
      - media
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
  /media/{id}/thumbnail:
    get:
      operationId: media_thumbnail_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: signature
        schema:
          type: string
          minLength: 1
          default: ''
          maxLength: 100
      tags:
      - media
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            image/webp:
              schema:
                type: string
                format: binary
          description: ''
  /notifications:
    get:
      operationId: notifications_list
      description: The notifications of the signed-in user or of the anonymous phone,
        newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isUnreadOnly
        schema:
          type: boolean
          default: false
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationCursorPage'
          description: ''
  /notifications/read:
    post:
      operationId: notifications_read_create
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '204':
          description: No response body
  /notifications/unread-count:
    get:
      operationId: notifications_unread_count_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
  /offline/assets:
    get:
      operationId: offline_assets_list
      description: Up to 5,000 of the agency's assets within 5 km of the caller's
        tasks, nearest first.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - offline
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssetPage'
          description: ''
  /offline/tasks:
    get:
      operationId: offline_tasks_list
      description: The detail of the caller's active tasks, and of those closed in
        the last 7 days.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - offline
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskPage'
          description: ''
  /overview:
    get:
      operationId: overview_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      tags:
      - overview
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Overview'
          description: ''
  /payments:
    get:
      operationId: payments_list
      description: Bills, newest first.
      parameters:
      - in: query
        name: contractId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: projectId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: status
        schema:
          enum:
          - draft
          - verified
          - paid
          type: string
          x-spec-enum-id: 890f135e7c87cef9
          minLength: 1
        description: |-
          * `draft` - draft
          * `verified` - verified
          * `paid` - paid
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentSummaryCursorPage'
          description: ''
    post:
      operationId: payments_create
      description: Create a draft. A repeat of the same request answers 200 and creates
        nothing.
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentDraftRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
  /payments/{id}:
    get:
      operationId: payments_retrieve
      description: The base of views that answer with a bill's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
    patch:
      operationId: payments_partial_update
      description: The base of views that answer with a bill's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPaymentChangeRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
    delete:
      operationId: payments_destroy
      description: The base of views that answer with a bill's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '204':
          description: No response body
  /payments/{id}/evidence-link:
    get:
      operationId: payments_evidence_link_retrieve
      description: A link to the bill's printable evidence page, valid for five minutes.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: language
        schema:
          enum:
          - en
          - bn
          type: string
          x-spec-enum-id: 69a4ce086269a58d
          default: en
          minLength: 1
        description: |-
          * `en` - en
          * `bn` - bn
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EvidenceLink'
          description: ''
  /payments/{id}/pay:
    post:
      operationId: payments_pay_create
      description: Record that the bill was paid elsewhere. No money moves.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayoutRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
  /payments/{id}/verify:
    post:
      operationId: payments_verify_create
      description: The base of views that answer with a bill's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
  /programmes:
    get:
      operationId: programmes_list
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - programmes
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProgrammePage'
          description: ''
  /projects:
    get:
      operationId: projects_list
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: programmeId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
      tags:
      - projects
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectSummaryPage'
          description: ''
  /projects/{id}:
    get:
      operationId: projects_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - projects
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
  /projects/{id}/totals:
    get:
      operationId: projects_totals_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - projects
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectTotals'
          description: ''
  /reports:
    get:
      operationId: reports_list
      description: Reports near a location, by distance and then newest.
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        description: Lists this asset's open reports instead.
      - in: query
        name: category
        schema:
          type: array
          items:
            enum:
            - pothole
            - broken_road
            - blocked_drain
            - waterlogging
            - water_supply
            - footpath
            - streetlight
            - sanitation
            - other
            type: string
            description: |-
              * `pothole` - pothole
              * `broken_road` - broken_road
              * `blocked_drain` - blocked_drain
              * `waterlogging` - waterlogging
              * `water_supply` - water_supply
              * `footpath` - footpath
              * `streetlight` - streetlight
              * `sanitation` - sanitation
              * `other` - other
            x-spec-enum-id: 8d81e215dbc89b5f
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 85.0
          minimum: -85.0
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180.0
          minimum: -180.0
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: radius
        schema:
          type: number
          format: double
          maximum: 20000
          minimum: 1
          default: 5000.0
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - submitted
            - acknowledged
            - assigned
            - in_progress
            - fixed
            - rejected
            - duplicate
            type: string
            description: |-
              * `submitted` - submitted
              * `acknowledged` - acknowledged
              * `assigned` - assigned
              * `in_progress` - in_progress
              * `fixed` - fixed
              * `rejected` - rejected
              * `duplicate` - duplicate
            x-spec-enum-id: 05e131c87f9b0f9b
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportSummaryPage'
          description: ''
    post:
      operationId: reports_create
      description: Create a report. A repeat of the same request answers 200 and creates
        nothing.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportSubmissionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
  /reports/{id}:
    get:
      operationId: reports_retrieve
      description: The base of views that answer with a report's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
  /reports/{id}/assign:
    post:
      operationId: reports_assign_create
      description: Create a task for a report, and move the report to assigned.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
  /reports/{id}/dismiss-flags:
    post:
      operationId: reports_dismiss_flags_create
      description: The base of views that answer with a report's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
  /reports/{id}/flag:
    post:
      operationId: reports_flag_create
      description: Ask the agency to look at a report's photos and description.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlagRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '204':
          description: No response body
  /reports/{id}/follow:
    put:
      operationId: reports_follow_update
      description: The base of views that answer with a report's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FollowRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
    delete:
      operationId: reports_follow_destroy
      description: The base of views that answer with a report's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
  /reports/{id}/hide:
    post:
      operationId: reports_hide_create
      description: The base of views that answer with a report's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TriageReasonRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
  /reports/{id}/merge-candidates:
    get:
      operationId: reports_merge_candidates_list
      description: Open reports within 1 km that this one can be merged into, nearest
        first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportSummaryPage'
          description: ''
  /reports/{id}/restore:
    post:
      operationId: reports_restore_create
      description: Publish again the description and photos that the caller's agency
        hid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TriageReasonRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
  /reports/{id}/similar:
    get:
      operationId: reports_similar_list
      description: Open reports of the same category within 100 m. One request can
        merge a whole page.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportSummaryPage'
          description: ''
  /reports/{id}/status:
    post:
      operationId: reports_status_create
      description: Move a report one step, or close it as rejected or duplicate.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SingleStatusChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
  /reports/{id}/transfer:
    post:
      operationId: reports_transfer_create
      description: The base of views that answer with a report's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
  /reports/{id}/triage:
    get:
      operationId: reports_triage_retrieve
      description: What only the agency sees of a report.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TriageDetail'
          description: ''
  /review/counts:
    get:
      operationId: review_counts_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      tags:
      - review
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubmissionCounts'
          description: ''
  /review/submissions:
    get:
      operationId: review_submissions_list
      description: Field updates and survey responses in one list; pending ones come
        oldest first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: isFlagged
        schema:
          type: boolean
          default: false
      - in: query
        name: projectId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: reviewStatus
        schema:
          enum:
          - pending
          - returned
          - approved
          type: string
          x-spec-enum-id: 420cfa54ae2866c9
          default: pending
          minLength: 1
        description: |-
          * `pending` - pending
          * `returned` - returned
          * `approved` - approved
      - in: query
        name: type
        schema:
          enum:
          - field_update
          - survey_response
          type: string
          x-spec-enum-id: b5c3d0bcdbf7e272
          minLength: 1
        description: |-
          * `field_update` - field_update
          * `survey_response` - survey_response
      tags:
      - review
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueuedSubmissionPage'
          description: ''
  /staff:
    get:
      operationId: staff_list
      description: The members of the caller's agency who can be assigned a task,
        by name.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: role
        schema:
          type: array
          items:
            enum:
            - field
            - supervisor
            - manager
            type: string
            description: |-
              * `field` - field
              * `supervisor` - supervisor
              * `manager` - manager
            x-spec-enum-id: 4ad0f18d6b6ba036
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMemberPage'
          description: ''
  /survey-responses:
    get:
      operationId: survey_responses_list
      description: Survey responses, last captured first.
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: projectId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: reviewStatus
        schema:
          type: array
          items:
            enum:
            - pending
            - returned
            - approved
            type: string
            description: |-
              * `pending` - pending
              * `returned` - returned
              * `approved` - approved
            x-spec-enum-id: 420cfa54ae2866c9
      - in: query
        name: siteId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: taskId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      tags:
      - survey-responses
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurveyResponseSummaryCursorPage'
          description: ''
    post:
      operationId: survey_responses_create
      description: Submit a response. A repeat of the same request answers 200 and
        creates nothing.
      parameters:
      - in: header
        name: deviceTime
        schema:
          type: string
          format: date-time
        description: The phone's clock at send time, for the clock_skew flag.
      tags:
      - survey-responses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SurveyResponseInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurveyResponse'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurveyResponse'
          description: ''
  /survey-responses/{id}:
    get:
      operationId: survey_responses_retrieve
      description: The base of views that answer with a submission's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - survey-responses
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurveyResponse'
          description: ''
  /survey-responses/{id}/approve:
    post:
      operationId: survey_responses_approve_create
      description: The base of views that answer with a submission's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - survey-responses
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurveyResponse'
          description: ''
  /survey-responses/{id}/reopen:
    post:
      operationId: survey_responses_reopen_create
      description: The base of views that answer with a submission's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - survey-responses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReopenRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurveyResponse'
          description: ''
  /survey-responses/{id}/return:
    post:
      operationId: survey_responses_return_create
      description: The base of views that answer with a submission's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - survey-responses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReturnRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurveyResponse'
          description: ''
  /survey-templates:
    get:
      operationId: survey_templates_list
      description: The current version of the agency's forms, and the ready-made ones.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - survey-templates
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurveyTemplatePage'
          description: ''
  /task-counts:
    get:
      operationId: task_counts_retrieve
      description: Counts of the tasks that the caller can list. Each count stops
        at 1,000.
      tags:
      - task-counts
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskCounts'
          description: ''
  /tasks:
    get:
      operationId: tasks_list
      description: Tasks by status, returned ones first. Field staff get only their
        own.
      parameters:
      - in: query
        name: assigneeId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: isOverdue
        schema:
          type: boolean
          default: false
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: projectId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: reportId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - open
            - submitted
            - returned
            - approved
            - cancelled
            type: string
            description: |-
              * `open` - open
              * `submitted` - submitted
              * `returned` - returned
              * `approved` - approved
              * `cancelled` - cancelled
            x-spec-enum-id: 2075f1dc2efe680c
      tags:
      - tasks
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskSummaryPage'
          description: ''
    post:
      operationId: tasks_create
      description: Create a task. A repeat of the same request answers 200 and creates
        nothing.
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
  /tasks/{id}:
    get:
      operationId: tasks_retrieve
      description: The base of views that answer with the detail of tasks.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - tasks
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
    patch:
      operationId: tasks_partial_update
      description: Reassign, reschedule or cancel a task that is neither approved
        nor cancelled.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskChangeRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
  /tenders:
    get:
      operationId: tenders_list
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: projectId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      tags:
      - tenders
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TenderPage'
          description: ''
  /tenders/{id}:
    get:
      operationId: tenders_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - tenders
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tender'
          description: ''
  /triage/agencies:
    get:
      operationId: triage_agencies_list
      description: The agencies that a report can be transferred to.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - triage
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgencyPage'
          description: ''
  /triage/counts:
    get:
      operationId: triage_counts_retrieve
      description: 'The base of the API''s views: access rules, the caller, input
        parsing and responses.'
      tags:
      - triage
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportCounts'
          description: ''
  /triage/reports:
    get:
      operationId: triage_reports_list
      description: The agency's reports and the unrouted ones; the open ones unless
        `status` is given.
      parameters:
      - in: query
        name: category
        schema:
          type: array
          items:
            enum:
            - pothole
            - broken_road
            - blocked_drain
            - waterlogging
            - water_supply
            - footpath
            - streetlight
            - sanitation
            - other
            type: string
            description: |-
              * `pothole` - pothole
              * `broken_road` - broken_road
              * `blocked_drain` - blocked_drain
              * `waterlogging` - waterlogging
              * `water_supply` - water_supply
              * `footpath` - footpath
              * `streetlight` - streetlight
              * `sanitation` - sanitation
              * `other` - other
            x-spec-enum-id: 8d81e215dbc89b5f
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: isFlagged
        schema:
          type: boolean
          default: false
      - in: query
        name: order
        schema:
          enum:
          - newest
          - oldest
          type: string
          x-spec-enum-id: 3a84e8d28a8f2092
          default: newest
          minLength: 1
        description: |-
          * `newest` - newest
          * `oldest` - oldest
      - in: query
        name: routing
        schema:
          enum:
          - all
          - own
          - unrouted
          type: string
          x-spec-enum-id: b6abf4ab9a7e966b
          default: all
          minLength: 1
        description: |-
          * `all` - all
          * `own` - own
          * `unrouted` - unrouted
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - submitted
            - acknowledged
            - assigned
            - in_progress
            - fixed
            - rejected
            - duplicate
            type: string
            description: |-
              * `submitted` - submitted
              * `acknowledged` - acknowledged
              * `assigned` - assigned
              * `in_progress` - in_progress
              * `fixed` - fixed
              * `rejected` - rejected
              * `duplicate` - duplicate
            x-spec-enum-id: 05e131c87f9b0f9b
      tags:
      - triage
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueuedReportPage'
          description: ''
  /triage/status:
    post:
      operationId: triage_status_create
      description: Change every report or none. A 409 names the report that refused
        in `params`.
      tags:
      - triage
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkStatusChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '204':
          description: No response body
  /updates:
    get:
      operationId: updates_list
      description: Field updates, last captured first.
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: contractId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: packageId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: projectId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: reviewStatus
        schema:
          type: array
          items:
            enum:
            - pending
            - returned
            - approved
            type: string
            description: |-
              * `pending` - pending
              * `returned` - returned
              * `approved` - approved
            x-spec-enum-id: 420cfa54ae2866c9
      - in: query
        name: siteId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: query
        name: taskId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      tags:
      - updates
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FieldUpdateSummaryCursorPage'
          description: ''
    post:
      operationId: updates_create
      description: Submit an update. A repeat of the same request answers 200 and
        creates nothing.
      parameters:
      - in: header
        name: deviceTime
        schema:
          type: string
          format: date-time
        description: The phone's clock at send time, for the clock_skew flag.
      tags:
      - updates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FieldUpdateInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FieldUpdate'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FieldUpdate'
          description: ''
  /updates/{id}:
    get:
      operationId: updates_retrieve
      description: The base of views that answer with a submission's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - updates
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FieldUpdate'
          description: ''
  /updates/{id}/approve:
    post:
      operationId: updates_approve_create
      description: The base of views that answer with a submission's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - updates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApproveUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FieldUpdate'
          description: ''
  /updates/{id}/reopen:
    post:
      operationId: updates_reopen_create
      description: Withdraw an approval. Progress is recalculated, and verified bills
        return to draft.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - updates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReopenRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FieldUpdate'
          description: ''
  /updates/{id}/return:
    post:
      operationId: updates_return_create
      description: The base of views that answer with a submission's detail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - updates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReturnRequest'
      security:
      - jwtAuth: []
      responses:
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FieldUpdate'
          description: ''
components:
  schemas:
    Agency:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        name:
          type: string
        nameBn:
          type: string
      required:
      - id
      - name
      - nameBn
    AgencyPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Agency'
        next:
          type: integer
          nullable: true
    AnsweredSurveyResponse:
      type: object
      description: Reads rows from `select_survey_responses`.
      properties:
        id:
          type: string
        taskId:
          type: string
          nullable: true
        taskTitle:
          type: string
          nullable: true
        projectId:
          type: string
          nullable: true
        projectName:
          type: string
          nullable: true
        siteId:
          type: string
          nullable: true
        siteName:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        assetName:
          type: string
          nullable: true
        submitterId:
          type: string
        submitterName:
          type: string
        supersedesId:
          type: string
          nullable: true
        capturedAt:
          type: string
          format: date-time
        syncedAt:
          type: string
          format: date-time
        flags:
          type: array
          items:
            enum:
            - off_site
            - low_accuracy
            - mock_location
            - clock_skew
            - duplicate_photo
            - progress_decreased
            - task_changed
            type: string
            description: |-
              * `off_site` - off_site
              * `low_accuracy` - low_accuracy
              * `mock_location` - mock_location
              * `clock_skew` - clock_skew
              * `duplicate_photo` - duplicate_photo
              * `progress_decreased` - progress_decreased
              * `task_changed` - task_changed
            x-spec-enum-id: c0be131eec4434c3
        reviewStatus:
          enum:
          - pending
          - returned
          - approved
          type: string
          description: |-
            * `pending` - pending
            * `returned` - returned
            * `approved` - approved
          x-spec-enum-id: 420cfa54ae2866c9
        reviewComment:
          type: string
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        templateId:
          type: string
        templateTitle:
          type: string
        templateTitleBn:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        distanceM:
          type: number
          format: double
          nullable: true
        radiusM:
          type: integer
          nullable: true
        answers:
          type: object
          description: By field key. A photo is a URL, a date is ISO 8601, a choice
            is its option.
          additionalProperties:
            oneOf:
            - type: string
            - type: number
            - $ref: '#/components/schemas/LocationFix'
          readOnly: true
      required:
      - accuracyM
      - answers
      - assetId
      - assetName
      - capturedAt
      - distanceM
      - flags
      - id
      - projectId
      - projectName
      - radiusM
      - reviewComment
      - reviewStatus
      - reviewedAt
      - siteId
      - siteName
      - submitterId
      - submitterName
      - supersedesId
      - syncedAt
      - taskId
      - taskTitle
      - templateId
      - templateTitle
      - templateTitleBn
      - thumbnailUrl
    ApproveUpdateRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        marksReportFixed:
          type: boolean
          description: Also closes the task's report, and publishes the photo on it.
    Asset:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        agencyId:
          type: string
        qrCode:
          type: string
        type:
          enum:
          - tubewell
          - pump
          - latrine
          - drain
          - streetlight
          - other
          type: string
          description: |-
            * `tubewell` - tubewell
            * `pump` - pump
            * `latrine` - latrine
            * `drain` - drain
            * `streetlight` - streetlight
            * `other` - other
          x-spec-enum-id: 8117ba52dd55d194
        name:
          type: string
        siteName:
          type: string
          nullable: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        condition:
          enum:
          - good
          - fair
          - poor
          - broken
          type: string
          description: |-
            * `good` - good
            * `fair` - fair
            * `poor` - poor
            * `broken` - broken
          x-spec-enum-id: 97de5efd3b22918e
        components:
          type: array
          items:
            $ref: '#/components/schemas/Component'
      required:
      - agencyId
      - components
      - condition
      - id
      - lat
      - lng
      - name
      - qrCode
      - siteName
      - type
    AssetMatch:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        agencyId:
          type: string
        qrCode:
          type: string
        type:
          enum:
          - tubewell
          - pump
          - latrine
          - drain
          - streetlight
          - other
          type: string
          description: |-
            * `tubewell` - tubewell
            * `pump` - pump
            * `latrine` - latrine
            * `drain` - drain
            * `streetlight` - streetlight
            * `other` - other
          x-spec-enum-id: 8117ba52dd55d194
        name:
          type: string
        siteName:
          type: string
          nullable: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        condition:
          enum:
          - good
          - fair
          - poor
          - broken
          type: string
          description: |-
            * `good` - good
            * `fair` - fair
            * `poor` - poor
            * `broken` - broken
          x-spec-enum-id: 97de5efd3b22918e
        matchedComponentName:
          type: string
          nullable: true
      required:
      - agencyId
      - condition
      - id
      - lat
      - lng
      - matchedComponentName
      - name
      - qrCode
      - siteName
      - type
    AssetMatchPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AssetMatch'
        next:
          type: integer
          nullable: true
    AssetPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Asset'
        next:
          type: integer
          nullable: true
    AssetPin:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        name:
          type: string
        type:
          enum:
          - tubewell
          - pump
          - latrine
          - drain
          - streetlight
          - other
          type: string
          description: |-
            * `tubewell` - tubewell
            * `pump` - pump
            * `latrine` - latrine
            * `drain` - drain
            * `streetlight` - streetlight
            * `other` - other
          x-spec-enum-id: 8117ba52dd55d194
        condition:
          enum:
          - good
          - fair
          - poor
          - broken
          type: string
          description: |-
            * `good` - good
            * `fair` - fair
            * `poor` - poor
            * `broken` - broken
          x-spec-enum-id: 97de5efd3b22918e
      required:
      - condition
      - id
      - lat
      - lng
      - name
      - type
    AssignmentRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
          minLength: 1
          description: The id of the new task.
          pattern: ^[A-Za-z0-9_-]{1,64}$
        title:
          type: string
          minLength: 1
          maxLength: 200
        assigneeId:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        dueDate:
          type: string
          format: date
        projectId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        packageId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        siteId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        assetId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        surveyTemplateId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        expectedStatus:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          type: string
          x-spec-enum-id: 05e131c87f9b0f9b
          description: |-
            The request is refused when the report has another status.

            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
      required:
      - assigneeId
      - dueDate
      - title
    BillFigures:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        contractValue:
          type: string
          format: decimal
        highestProgressPct:
          type: integer
        earlierAmount:
          type: string
          format: decimal
        limit:
          type: string
          format: decimal
        meanProgressPct:
          type: number
          format: double
        meanLimit:
          type: string
          format: decimal
      required:
      - contractValue
      - earlierAmount
      - highestProgressPct
      - limit
      - meanLimit
      - meanProgressPct
    BillRefusal:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        code:
          enum:
          - bill_has_no_updates
          - update_outside_contract
          - update_not_approved
          - claim_exceeds_progress
          - amount_exceeds_limit
          - amount_exceeds_mean_limit
          type: string
          description: |-
            * `bill_has_no_updates` - bill_has_no_updates
            * `update_outside_contract` - update_outside_contract
            * `update_not_approved` - update_not_approved
            * `claim_exceeds_progress` - claim_exceeds_progress
            * `amount_exceeds_limit` - amount_exceeds_limit
            * `amount_exceeds_mean_limit` - amount_exceeds_mean_limit
          x-spec-enum-id: 3ef30014d6e2298d
        updateIds:
          type: array
          items:
            type: string
      required:
      - code
      - updateIds
    BilledAmounts:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        contractValue:
          type: string
          format: decimal
        verifiedAmount:
          type: string
          format: decimal
        paidAmount:
          type: string
          format: decimal
      required:
      - contractValue
      - paidAmount
      - verifiedAmount
    BulkStatusChangeRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        status:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
          x-spec-enum-id: 05e131c87f9b0f9b
        note:
          type: string
          description: Shown on the public timeline.
          maxLength: 500
        reason:
          type: string
          description: Required for `rejected`. Shown on the public timeline.
          maxLength: 500
        duplicateOf:
          type: string
          nullable: true
          minLength: 1
          description: Required for `duplicate`.
          pattern: ^[A-Za-z0-9_-]{1,64}$
        reportIds:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[A-Za-z0-9_-]{1,64}$
          maxItems: 100
          minItems: 1
      required:
      - reportIds
      - status
    CodeRequestRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - en
          - bn
          type: string
          x-spec-enum-id: 69a4ce086269a58d
          default: en
          description: |-
            The language that comes first in the mail.

            * `en` - en
            * `bn` - bn
      required:
      - email
    CodeVerificationRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    CompletionUpdate:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        thumbnailUrl:
          type: string
        capturedAt:
          type: string
          format: date-time
        progressPct:
          type: integer
      required:
      - capturedAt
      - id
      - progressPct
      - thumbnailUrl
    Component:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        name:
          type: string
        condition:
          enum:
          - good
          - fair
          - poor
          - broken
          type: string
          description: |-
            * `good` - good
            * `fair` - fair
            * `poor` - poor
            * `broken` - broken
          x-spec-enum-id: 97de5efd3b22918e
        checkedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - checkedAt
      - condition
      - id
      - name
    Contract:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        projectId:
          type: string
        projectName:
          type: string
        number:
          type: string
        contractor:
          type: string
        value:
          type: string
          format: decimal
        signedDate:
          type: string
          format: date
        isArchived:
          type: boolean
        verifiedAmount:
          type: string
          format: decimal
          description: Bills that are verified and not yet paid.
        paidAmount:
          type: string
          format: decimal
        packages:
          type: array
          items:
            $ref: '#/components/schemas/Package'
      required:
      - contractor
      - id
      - isArchived
      - number
      - packages
      - paidAmount
      - projectId
      - projectName
      - signedDate
      - value
      - verifiedAmount
    ContractPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contract'
        next:
          type: integer
          nullable: true
    DeviceRecords:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        reportCount:
          type: integer
        followCount:
          type: integer
          description: Follows of other people's reports.
      required:
      - followCount
      - reportCount
    Error:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        code:
          type: string
        detail:
          type: string
        params:
          type: object
          additionalProperties: {}
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
      - fields
    EvidenceLink:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        url:
          type: string
      required:
      - url
    FeedChange:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: integer
        cursor:
          type: string
          description: Resumes after this change.
        entityType:
          type: string
        entityId:
          type: string
        projectId:
          type: string
          nullable: true
        externalRef:
          type: string
          nullable: true
          description: The project's current id in the agency's other systems.
        action:
          type: string
        before:
          type: object
          additionalProperties: {}
          nullable: true
        after:
          type: object
          additionalProperties: {}
          nullable: true
        reason:
          type: string
        at:
          type: string
          format: date-time
      required:
      - action
      - after
      - at
      - before
      - cursor
      - entityId
      - entityType
      - externalRef
      - id
      - projectId
      - reason
    FeedPage:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FeedChange'
        next:
          type: string
          description: The cursor of the next request. Never null.
        hasMore:
          type: boolean
      required:
      - hasMore
      - next
      - results
    FieldUpdate:
      type: object
      description: Reads rows from `select_updates`.
      properties:
        id:
          type: string
        taskId:
          type: string
          nullable: true
        taskTitle:
          type: string
          nullable: true
        projectId:
          type: string
          nullable: true
        projectName:
          type: string
          nullable: true
        siteId:
          type: string
          nullable: true
        siteName:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        assetName:
          type: string
          nullable: true
        submitterId:
          type: string
        submitterName:
          type: string
        supersedesId:
          type: string
          nullable: true
        capturedAt:
          type: string
          format: date-time
        syncedAt:
          type: string
          format: date-time
        flags:
          type: array
          items:
            enum:
            - off_site
            - low_accuracy
            - mock_location
            - clock_skew
            - duplicate_photo
            - progress_decreased
            - task_changed
            type: string
            description: |-
              * `off_site` - off_site
              * `low_accuracy` - low_accuracy
              * `mock_location` - mock_location
              * `clock_skew` - clock_skew
              * `duplicate_photo` - duplicate_photo
              * `progress_decreased` - progress_decreased
              * `task_changed` - task_changed
            x-spec-enum-id: c0be131eec4434c3
        reviewStatus:
          enum:
          - pending
          - returned
          - approved
          type: string
          description: |-
            * `pending` - pending
            * `returned` - returned
            * `approved` - approved
          x-spec-enum-id: 420cfa54ae2866c9
        reviewComment:
          type: string
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        packageId:
          type: string
          nullable: true
        packageName:
          type: string
          nullable: true
        photoUrl:
          type: string
        thumbnailUrl:
          type: string
        photoLat:
          type: number
          format: double
        photoLng:
          type: number
          format: double
        accuracyM:
          type: number
          format: double
          nullable: true
        distanceM:
          type: number
          format: double
        radiusM:
          type: integer
        progressPct:
          type: integer
        note:
          type: string
        componentId:
          type: string
          nullable: true
        componentName:
          type: string
          nullable: true
        condition:
          enum:
          - good
          - fair
          - poor
          - broken
          - null
          type: string
          description: |-
            * `good` - good
            * `fair` - fair
            * `poor` - poor
            * `broken` - broken
          x-spec-enum-id: 97de5efd3b22918e
          nullable: true
          readOnly: true
        reviewedByName:
          type: string
          nullable: true
        reportId:
          type: string
          nullable: true
        reportStatus:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          - null
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
          x-spec-enum-id: 05e131c87f9b0f9b
          nullable: true
        supersededById:
          type: string
          nullable: true
          readOnly: true
          description: The latest resubmission.
        targetLat:
          type: number
          format: double
        targetLng:
          type: number
          format: double
        previousApprovedUpdate:
          allOf:
          - $ref: '#/components/schemas/FieldUpdateSummary'
          nullable: true
          readOnly: true
      required:
      - accuracyM
      - assetId
      - assetName
      - capturedAt
      - componentId
      - componentName
      - condition
      - distanceM
      - flags
      - id
      - note
      - packageId
      - packageName
      - photoLat
      - photoLng
      - photoUrl
      - previousApprovedUpdate
      - progressPct
      - projectId
      - projectName
      - radiusM
      - reportId
      - reportStatus
      - reviewComment
      - reviewStatus
      - reviewedAt
      - reviewedByName
      - siteId
      - siteName
      - submitterId
      - submitterName
      - supersededById
      - supersedesId
      - syncedAt
      - targetLat
      - targetLng
      - taskId
      - taskTitle
      - thumbnailUrl
    FieldUpdateInputRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        taskId:
          type: string
          nullable: true
          minLength: 1
          description: Decides the site and package.
          pattern: ^[A-Za-z0-9_-]{1,64}$
        siteId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        assetId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        supersedesId:
          type: string
          nullable: true
          minLength: 1
          description: The returned submission that this corrects.
          pattern: ^[A-Za-z0-9_-]{1,64}$
        capturedAt:
          type: string
          format: date-time
        packageId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        photoUrl:
          type: string
          minLength: 1
        photoLat:
          type: number
          format: double
          maximum: 85.0
          minimum: -85.0
        photoLng:
          type: number
          format: double
          maximum: 180.0
          minimum: -180.0
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        isMocked:
          type: boolean
        progressPct:
          type: integer
          maximum: 100
          minimum: 0
        note:
          type: string
          maxLength: 1000
        componentId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        condition:
          enum:
          - good
          - fair
          - poor
          - broken
          - null
          type: string
          x-spec-enum-id: 97de5efd3b22918e
          nullable: true
          description: |-
            Of the component, or else of the asset. Approval applies it.

            * `good` - good
            * `fair` - fair
            * `poor` - poor
            * `broken` - broken
      required:
      - capturedAt
      - id
      - photoLat
      - photoLng
      - photoUrl
      - progressPct
    FieldUpdateSummary:
      type: object
      description: Reads rows from `select_updates`.
      properties:
        id:
          type: string
        taskId:
          type: string
          nullable: true
        taskTitle:
          type: string
          nullable: true
        projectId:
          type: string
          nullable: true
        projectName:
          type: string
          nullable: true
        siteId:
          type: string
          nullable: true
        siteName:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        assetName:
          type: string
          nullable: true
        submitterId:
          type: string
        submitterName:
          type: string
        supersedesId:
          type: string
          nullable: true
        capturedAt:
          type: string
          format: date-time
        syncedAt:
          type: string
          format: date-time
        flags:
          type: array
          items:
            enum:
            - off_site
            - low_accuracy
            - mock_location
            - clock_skew
            - duplicate_photo
            - progress_decreased
            - task_changed
            type: string
            description: |-
              * `off_site` - off_site
              * `low_accuracy` - low_accuracy
              * `mock_location` - mock_location
              * `clock_skew` - clock_skew
              * `duplicate_photo` - duplicate_photo
              * `progress_decreased` - progress_decreased
              * `task_changed` - task_changed
            x-spec-enum-id: c0be131eec4434c3
        reviewStatus:
          enum:
          - pending
          - returned
          - approved
          type: string
          description: |-
            * `pending` - pending
            * `returned` - returned
            * `approved` - approved
          x-spec-enum-id: 420cfa54ae2866c9
        reviewComment:
          type: string
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        packageId:
          type: string
          nullable: true
        packageName:
          type: string
          nullable: true
        photoUrl:
          type: string
        thumbnailUrl:
          type: string
        photoLat:
          type: number
          format: double
        photoLng:
          type: number
          format: double
        accuracyM:
          type: number
          format: double
          nullable: true
        distanceM:
          type: number
          format: double
        radiusM:
          type: integer
        progressPct:
          type: integer
        note:
          type: string
        componentId:
          type: string
          nullable: true
        componentName:
          type: string
          nullable: true
        condition:
          enum:
          - good
          - fair
          - poor
          - broken
          - null
          type: string
          description: |-
            * `good` - good
            * `fair` - fair
            * `poor` - poor
            * `broken` - broken
          x-spec-enum-id: 97de5efd3b22918e
          nullable: true
          readOnly: true
      required:
      - accuracyM
      - assetId
      - assetName
      - capturedAt
      - componentId
      - componentName
      - condition
      - distanceM
      - flags
      - id
      - note
      - packageId
      - packageName
      - photoLat
      - photoLng
      - photoUrl
      - progressPct
      - projectId
      - projectName
      - radiusM
      - reviewComment
      - reviewStatus
      - reviewedAt
      - siteId
      - siteName
      - submitterId
      - submitterName
      - supersedesId
      - syncedAt
      - taskId
      - taskTitle
      - thumbnailUrl
    FieldUpdateSummaryCursorPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FieldUpdateSummary'
        next:
          type: string
          nullable: true
    FlagCount:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        reason:
          enum:
          - offensive
          - private_information
          - spam
          - other
          type: string
          description: |-
            * `offensive` - offensive
            * `private_information` - private_information
            * `spam` - spam
            * `other` - other
          x-spec-enum-id: eb2b7d9e6f75ad6b
        count:
          type: integer
      required:
      - count
      - reason
    FlagRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        reason:
          enum:
          - offensive
          - private_information
          - spam
          - other
          type: string
          description: |-
            * `offensive` - offensive
            * `private_information` - private_information
            * `spam` - spam
            * `other` - other
          x-spec-enum-id: eb2b7d9e6f75ad6b
          default: other
    FollowRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        pushToken:
          type: string
          nullable: true
          minLength: 1
          maxLength: 200
    Health:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        status:
          enum:
          - ok
          type: string
          description: '* `ok` - ok'
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    HistoryEntry:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: integer
        entityType:
          enum:
          - agency
          - api_key
          - asset
          - component
          - contract
          - field_update
          - package
          - payment_record
          - programme
          - project
          - public_report
          - site
          - survey_response
          - survey_template
          - task
          - tender
          - user
          type: string
          description: |-
            * `agency` - agency
            * `api_key` - api_key
            * `asset` - asset
            * `component` - component
            * `contract` - contract
            * `field_update` - field_update
            * `package` - package
            * `payment_record` - payment_record
            * `programme` - programme
            * `project` - project
            * `public_report` - public_report
            * `site` - site
            * `survey_response` - survey_response
            * `survey_template` - survey_template
            * `task` - task
            * `tender` - tender
            * `user` - user
          x-spec-enum-id: 74227c276e2c5e51
        entityId:
          type: string
        projectId:
          type: string
          nullable: true
        actorId:
          type: string
          nullable: true
        action:
          enum:
          - access_changed
          - approved
          - boundary_changed
          - cancelled
          - claimed
          - created
          - deactivated
          - deleted
          - flagged
          - flags_dismissed
          - followed
          - hidden
          - paid
          - password_changed
          - progress_changed
          - published
          - reassigned
          - reopened
          - restored
          - returned
          - returned_to_draft
          - status_changed
          - transferred
          - unfollowed
          - updated
          - verified
          type: string
          description: |-
            * `access_changed` - access_changed
            * `approved` - approved
            * `boundary_changed` - boundary_changed
            * `cancelled` - cancelled
            * `claimed` - claimed
            * `created` - created
            * `deactivated` - deactivated
            * `deleted` - deleted
            * `flagged` - flagged
            * `flags_dismissed` - flags_dismissed
            * `followed` - followed
            * `hidden` - hidden
            * `paid` - paid
            * `password_changed` - password_changed
            * `progress_changed` - progress_changed
            * `published` - published
            * `reassigned` - reassigned
            * `reopened` - reopened
            * `restored` - restored
            * `returned` - returned
            * `returned_to_draft` - returned_to_draft
            * `status_changed` - status_changed
            * `transferred` - transferred
            * `unfollowed` - unfollowed
            * `updated` - updated
            * `verified` - verified
          x-spec-enum-id: 9bba5de98e3fc645
        before:
          type: object
          additionalProperties: {}
          nullable: true
        after:
          type: object
          additionalProperties: {}
          nullable: true
        reason:
          type: string
        at:
          type: string
          format: date-time
        changedFields:
          type: array
          items:
            enum:
            - status
            - reviewStatus
            - name
            - nameBn
            - title
            - titleBn
            - username
            - role
            - number
            - reference
            - billNo
            - qrCode
            - category
            - categories
            - type
            - condition
            - contractor
            - value
            - amount
            - verifiedLimit
            - progressPct
            - agencyId
            - assetId
            - assigneeId
            - componentId
            - contractId
            - contractorUserIds
            - duplicateOfId
            - packageId
            - previousReportId
            - programmeId
            - reportId
            - siteId
            - taskId
            - templateId
            - updateIds
            - flags
            - flagCount
            - followerCount
            - startDate
            - signedDate
            - openDate
            - closeDate
            - dueDate
            - paidDate
            - paymentReference
            - lat
            - lng
            - radiusM
            - externalRef
            - version
            - isActive
            - isArchived
            - isContractor
            - isFlagged
            - isHidden
            - isReadOnly
            type: string
            description: |-
              * `status` - status
              * `reviewStatus` - reviewStatus
              * `name` - name
              * `nameBn` - nameBn
              * `title` - title
              * `titleBn` - titleBn
              * `username` - username
              * `role` - role
              * `number` - number
              * `reference` - reference
              * `billNo` - billNo
              * `qrCode` - qrCode
              * `category` - category
              * `categories` - categories
              * `type` - type
              * `condition` - condition
              * `contractor` - contractor
              * `value` - value
              * `amount` - amount
              * `verifiedLimit` - verifiedLimit
              * `progressPct` - progressPct
              * `agencyId` - agencyId
              * `assetId` - assetId
              * `assigneeId` - assigneeId
              * `componentId` - componentId
              * `contractId` - contractId
              * `contractorUserIds` - contractorUserIds
              * `duplicateOfId` - duplicateOfId
              * `packageId` - packageId
              * `previousReportId` - previousReportId
              * `programmeId` - programmeId
              * `reportId` - reportId
              * `siteId` - siteId
              * `taskId` - taskId
              * `templateId` - templateId
              * `updateIds` - updateIds
              * `flags` - flags
              * `flagCount` - flagCount
              * `followerCount` - followerCount
              * `startDate` - startDate
              * `signedDate` - signedDate
              * `openDate` - openDate
              * `closeDate` - closeDate
              * `dueDate` - dueDate
              * `paidDate` - paidDate
              * `paymentReference` - paymentReference
              * `lat` - lat
              * `lng` - lng
              * `radiusM` - radiusM
              * `externalRef` - externalRef
              * `version` - version
              * `isActive` - isActive
              * `isArchived` - isArchived
              * `isContractor` - isContractor
              * `isFlagged` - isFlagged
              * `isHidden` - isHidden
              * `isReadOnly` - isReadOnly
            x-spec-enum-id: 551545d9ea1405d9
        names:
          type: array
          items:
            $ref: '#/components/schemas/RecordName'
          description: The actor, the entity, and the records in the changed fields.
      required:
      - action
      - actorId
      - after
      - at
      - before
      - changedFields
      - entityId
      - entityType
      - id
      - names
      - projectId
      - reason
    HistoryEntryCursorPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
        next:
          type: string
          nullable: true
    LocationFix:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        lat:
          type: number
          format: double
          maximum: 85.0
          minimum: -85.0
        lng:
          type: number
          format: double
          maximum: 180.0
          minimum: -180.0
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        isMocked:
          type: boolean
          default: false
      required:
      - lat
      - lng
    LocationFixRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        lat:
          type: number
          format: double
          maximum: 85.0
          minimum: -85.0
        lng:
          type: number
          format: double
          maximum: 180.0
          minimum: -180.0
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        isMocked:
          type: boolean
          default: false
      required:
      - lat
      - lng
    LocationTarget:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        kind:
          enum:
          - site
          - report
          - asset
          type: string
          description: |-
            * `site` - site
            * `report` - report
            * `asset` - asset
          x-spec-enum-id: 792e29a07b90cbd8
        name:
          type: string
          description: Empty for a report.
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        radiusM:
          type: integer
      required:
      - kind
      - lat
      - lng
      - name
      - radiusM
    LoginRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        username:
          type: string
          minLength: 1
          maxLength: 150
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - password
      - username
    MapPins:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        reports:
          type: array
          items:
            $ref: '#/components/schemas/ReportPin'
        assets:
          type: array
          items:
            $ref: '#/components/schemas/AssetPin'
        sites:
          type: array
          items:
            $ref: '#/components/schemas/SitePin'
        projects:
          type: array
          items:
            $ref: '#/components/schemas/ProjectPin'
        weightedPoints:
          type: array
          items:
            $ref: '#/components/schemas/WeightedPoint'
      required:
      - assets
      - projects
      - reports
      - sites
      - weightedPoints
    MarkReadRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        ids:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[A-Za-z0-9_-]{1,64}$
          description: Omit it to mark all as read.
          maxItems: 100
    Notification:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        type:
          enum:
          - report_status_changed
          - report_merged
          - report_transferred
          - task_assigned
          - submission_approved
          - submission_returned
          - submission_reopened
          type: string
          description: |-
            * `report_status_changed` - report_status_changed
            * `report_merged` - report_merged
            * `report_transferred` - report_transferred
            * `task_assigned` - task_assigned
            * `submission_approved` - submission_approved
            * `submission_returned` - submission_returned
            * `submission_reopened` - submission_reopened
          x-spec-enum-id: 26c8c77c14cbe3cc
        params:
          $ref: '#/components/schemas/NotificationParams'
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - isRead
      - params
      - type
    NotificationCursorPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
    NotificationParams:
      type: object
      description: A parameter that the notification's type does not use is null.
      properties:
        reportId:
          type: string
          nullable: true
        category:
          enum:
          - pothole
          - broken_road
          - blocked_drain
          - waterlogging
          - water_supply
          - footpath
          - streetlight
          - sanitation
          - other
          - null
          type: string
          description: |-
            * `pothole` - pothole
            * `broken_road` - broken_road
            * `blocked_drain` - blocked_drain
            * `waterlogging` - waterlogging
            * `water_supply` - water_supply
            * `footpath` - footpath
            * `streetlight` - streetlight
            * `sanitation` - sanitation
            * `other` - other
          x-spec-enum-id: 8d81e215dbc89b5f
          nullable: true
        status:
          type: string
          nullable: true
        agencyName:
          type: string
          nullable: true
        agencyNameBn:
          type: string
          nullable: true
        taskId:
          type: string
          nullable: true
        title:
          type: string
          nullable: true
        submissionType:
          enum:
          - field_update
          - survey_response
          - null
          type: string
          description: |-
            * `field_update` - field_update
            * `survey_response` - survey_response
          x-spec-enum-id: b5c3d0bcdbf7e272
          nullable: true
        submissionId:
          type: string
          nullable: true
      required:
      - agencyName
      - agencyNameBn
      - category
      - reportId
      - status
      - submissionId
      - submissionType
      - taskId
      - title
    Overview:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        openReports:
          type: array
          items:
            $ref: '#/components/schemas/StatusCount'
          description: The agency's own and unrouted ones.
        medianDaysToFix:
          type: number
          format: double
          nullable: true
        fixSampleCount:
          type: integer
          description: The reports that the median is of.
        fixWindowDays:
          type: integer
        pendingReviewCount:
          type: integer
        overdueTaskCount:
          type: integer
        countLimit:
          type: integer
          description: A count of this size means at least as many.
      required:
      - countLimit
      - fixSampleCount
      - fixWindowDays
      - medianDaysToFix
      - openReports
      - overdueTaskCount
      - pendingReviewCount
    Package:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        projectId:
          type: string
        contractId:
          type: string
          nullable: true
        name:
          type: string
        progressPct:
          type: integer
      required:
      - contractId
      - id
      - name
      - progressPct
      - projectId
    PackageReviews:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        approvedAt:
          type: string
          format: date-time
          nullable: true
        pendingCount:
          type: integer
      required:
      - approvedAt
      - id
      - pendingCount
    PasswordChangeRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 256
        newPassword:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - currentPassword
      - newPassword
    PatchedPaymentChangeRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        billNo:
          type: string
          minLength: 1
          maxLength: 50
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        progressPct:
          type: integer
          maximum: 100
          minimum: 0
        updateIds:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[A-Za-z0-9_-]{1,64}$
          maxItems: 100
    PatchedProfileUpdateRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        name:
          type: string
          description: Citizens only. The agency sets the names of its staff.
          maxLength: 200
        phone:
          oneOf:
          - type: string
            pattern: ^\+?[0-9][0-9 -]{4,28}$
          - type: string
            maxLength: 0
        pushToken:
          type: string
          nullable: true
          minLength: 1
          maxLength: 200
    PatchedTaskChangeRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        assigneeId:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        dueDate:
          type: string
          format: date
        status:
          enum:
          - cancelled
          type: string
          description: '* `cancelled` - cancelled'
          x-spec-enum-id: 88cee9bcde4bfc17
    Payment:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        projectId:
          type: string
        projectName:
          type: string
        contractId:
          type: string
        contractNumber:
          type: string
        contractor:
          type: string
        billNo:
          type: string
        amount:
          type: string
          format: decimal
        progressPct:
          type: integer
        status:
          enum:
          - draft
          - verified
          - paid
          type: string
          description: |-
            * `draft` - draft
            * `verified` - verified
            * `paid` - paid
          x-spec-enum-id: 890f135e7c87cef9
        isFlagged:
          type: boolean
        createdAt:
          type: string
          format: date-time
        paidDate:
          type: string
          format: date
          nullable: true
        updateIds:
          type: array
          items:
            type: string
        updates:
          type: array
          items:
            $ref: '#/components/schemas/FieldUpdateSummary'
        figures:
          allOf:
          - $ref: '#/components/schemas/BillFigures'
          description: Current for a draft; otherwise as verified.
        refusal:
          allOf:
          - $ref: '#/components/schemas/BillRefusal'
          nullable: true
          description: Why a draft would be refused now.
        verifiedAt:
          type: string
          format: date-time
          nullable: true
        verifiedByName:
          type: string
          nullable: true
        overrideReason:
          type: string
        reference:
          type: string
      required:
      - amount
      - billNo
      - contractId
      - contractNumber
      - contractor
      - createdAt
      - figures
      - id
      - isFlagged
      - overrideReason
      - paidDate
      - progressPct
      - projectId
      - projectName
      - reference
      - refusal
      - status
      - updateIds
      - updates
      - verifiedAt
      - verifiedByName
    PaymentDraftRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        contractId:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        billNo:
          type: string
          minLength: 1
          maxLength: 50
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        progressPct:
          type: integer
          maximum: 100
          minimum: 0
          description: The default is the highest among the linked updates.
        updateIds:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[A-Za-z0-9_-]{1,64}$
          maxItems: 100
      required:
      - amount
      - billNo
      - contractId
    PaymentSummary:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        projectId:
          type: string
        projectName:
          type: string
        contractId:
          type: string
        contractNumber:
          type: string
        contractor:
          type: string
        billNo:
          type: string
        amount:
          type: string
          format: decimal
        progressPct:
          type: integer
        status:
          enum:
          - draft
          - verified
          - paid
          type: string
          description: |-
            * `draft` - draft
            * `verified` - verified
            * `paid` - paid
          x-spec-enum-id: 890f135e7c87cef9
        isFlagged:
          type: boolean
        createdAt:
          type: string
          format: date-time
        paidDate:
          type: string
          format: date
          nullable: true
      required:
      - amount
      - billNo
      - contractId
      - contractNumber
      - contractor
      - createdAt
      - id
      - isFlagged
      - paidDate
      - progressPct
      - projectId
      - projectName
      - status
    PaymentSummaryCursorPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PaymentSummary'
        next:
          type: string
          nullable: true
    PayoutRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        paidDate:
          type: string
          format: date
        reference:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - paidDate
      - reference
    Photo:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        url:
          type: string
        thumbnailUrl:
          type: string
      required:
      - id
      - thumbnailUrl
      - url
    PhotoStamp:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        capturedAt:
          type: string
          format: date-time
        fix:
          allOf:
          - $ref: '#/components/schemas/LocationFix'
          nullable: true
      required:
      - capturedAt
    PhotoStampRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        capturedAt:
          type: string
          format: date-time
        fix:
          allOf:
          - $ref: '#/components/schemas/LocationFixRequest'
          nullable: true
      required:
      - capturedAt
    PhotoUploadRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        photo:
          type: string
          format: binary
      required:
      - photo
    Programme:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        agencyId:
          type: string
        name:
          type: string
        startDate:
          type: string
          format: date
      required:
      - agencyId
      - id
      - name
      - startDate
    ProgrammePage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Programme'
        next:
          type: integer
          nullable: true
    ProgressPoint:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        date:
          type: string
          format: date
        progressPct:
          type: number
          format: double
      required:
      - date
      - progressPct
    Project:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        agencyId:
          type: string
        programmeId:
          type: string
        programmeName:
          type: string
        name:
          type: string
        status:
          enum:
          - planned
          - active
          - completed
          - suspended
          type: string
          description: |-
            * `planned` - planned
            * `active` - active
            * `completed` - completed
            * `suspended` - suspended
          x-spec-enum-id: ecb91493ed6ac8a0
        progressPct:
          type: number
          format: double
        externalRef:
          type: string
        isArchived:
          type: boolean
        packages:
          type: array
          items:
            $ref: '#/components/schemas/Package'
        sites:
          type: array
          items:
            $ref: '#/components/schemas/Site'
      required:
      - agencyId
      - externalRef
      - id
      - isArchived
      - name
      - packages
      - programmeId
      - programmeName
      - progressPct
      - sites
      - status
    ProjectPin:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        name:
          type: string
        status:
          enum:
          - planned
          - active
          - completed
          - suspended
          type: string
          description: |-
            * `planned` - planned
            * `active` - active
            * `completed` - completed
            * `suspended` - suspended
          x-spec-enum-id: ecb91493ed6ac8a0
        progressPct:
          type: number
          format: double
      required:
      - id
      - lat
      - lng
      - name
      - progressPct
      - status
    ProjectSummary:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        agencyId:
          type: string
        programmeId:
          type: string
        programmeName:
          type: string
        name:
          type: string
        status:
          enum:
          - planned
          - active
          - completed
          - suspended
          type: string
          description: |-
            * `planned` - planned
            * `active` - active
            * `completed` - completed
            * `suspended` - suspended
          x-spec-enum-id: ecb91493ed6ac8a0
        progressPct:
          type: number
          format: double
        externalRef:
          type: string
      required:
      - agencyId
      - externalRef
      - id
      - name
      - programmeId
      - programmeName
      - progressPct
      - status
    ProjectSummaryPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProjectSummary'
        next:
          type: integer
          nullable: true
    ProjectTotals:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        progress:
          type: array
          items:
            $ref: '#/components/schemas/ProgressPoint'
        packages:
          type: array
          items:
            $ref: '#/components/schemas/PackageReviews'
        amounts:
          allOf:
          - $ref: '#/components/schemas/BilledAmounts'
          nullable: true
          description: Null unless bills are readable.
      required:
      - amounts
      - packages
      - progress
    QueuedReport:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        category:
          enum:
          - pothole
          - broken_road
          - blocked_drain
          - waterlogging
          - water_supply
          - footpath
          - streetlight
          - sanitation
          - other
          type: string
          description: |-
            * `pothole` - pothole
            * `broken_road` - broken_road
            * `blocked_drain` - blocked_drain
            * `waterlogging` - waterlogging
            * `water_supply` - water_supply
            * `footpath` - footpath
            * `streetlight` - streetlight
            * `sanitation` - sanitation
            * `other` - other
          x-spec-enum-id: 8d81e215dbc89b5f
        status:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
          x-spec-enum-id: 05e131c87f9b0f9b
        description:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
        photoUrls:
          type: array
          items:
            type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        distanceM:
          type: integer
          nullable: true
          description: Set in the nearby feed.
        agencyId:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        componentId:
          type: string
          nullable: true
        followerCount:
          type: integer
        isHidden:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        flagCount:
          type: integer
        previousReportId:
          type: string
          nullable: true
      required:
      - agencyId
      - assetId
      - category
      - componentId
      - createdAt
      - description
      - distanceM
      - flagCount
      - followerCount
      - id
      - isHidden
      - lat
      - lng
      - photoUrls
      - previousReportId
      - status
      - thumbnailUrl
      - updatedAt
    QueuedReportPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueuedReport'
        next:
          type: string
          nullable: true
    QueuedSubmission:
      type: object
      description: A field update or a survey response. The fields of the other type
        are null.
      properties:
        id:
          type: string
        taskId:
          type: string
          nullable: true
        taskTitle:
          type: string
          nullable: true
        projectId:
          type: string
          nullable: true
        projectName:
          type: string
          nullable: true
        siteId:
          type: string
          nullable: true
        siteName:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        assetName:
          type: string
          nullable: true
        submitterId:
          type: string
        submitterName:
          type: string
        supersedesId:
          type: string
          nullable: true
        capturedAt:
          type: string
          format: date-time
        syncedAt:
          type: string
          format: date-time
        flags:
          type: array
          items:
            enum:
            - off_site
            - low_accuracy
            - mock_location
            - clock_skew
            - duplicate_photo
            - progress_decreased
            - task_changed
            type: string
            description: |-
              * `off_site` - off_site
              * `low_accuracy` - low_accuracy
              * `mock_location` - mock_location
              * `clock_skew` - clock_skew
              * `duplicate_photo` - duplicate_photo
              * `progress_decreased` - progress_decreased
              * `task_changed` - task_changed
            x-spec-enum-id: c0be131eec4434c3
        reviewStatus:
          enum:
          - pending
          - returned
          - approved
          type: string
          description: |-
            * `pending` - pending
            * `returned` - returned
            * `approved` - approved
          x-spec-enum-id: 420cfa54ae2866c9
        reviewComment:
          type: string
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        type:
          enum:
          - field_update
          - survey_response
          type: string
          description: |-
            * `field_update` - field_update
            * `survey_response` - survey_response
          x-spec-enum-id: b5c3d0bcdbf7e272
          readOnly: true
        thumbnailUrl:
          type: string
          nullable: true
        packageName:
          type: string
          nullable: true
        progressPct:
          type: integer
          nullable: true
        templateTitle:
          type: string
          nullable: true
        templateTitleBn:
          type: string
          nullable: true
      required:
      - assetId
      - assetName
      - capturedAt
      - flags
      - id
      - packageName
      - progressPct
      - projectId
      - projectName
      - reviewComment
      - reviewStatus
      - reviewedAt
      - siteId
      - siteName
      - submitterId
      - submitterName
      - supersedesId
      - syncedAt
      - taskId
      - taskTitle
      - templateTitle
      - templateTitleBn
      - thumbnailUrl
      - type
    QueuedSubmissionPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueuedSubmission'
        next:
          type: string
          nullable: true
    RecordName:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        entityType:
          enum:
          - agency
          - api_key
          - asset
          - component
          - contract
          - field_update
          - package
          - payment_record
          - programme
          - project
          - public_report
          - site
          - survey_response
          - survey_template
          - task
          - tender
          - user
          type: string
          description: |-
            * `agency` - agency
            * `api_key` - api_key
            * `asset` - asset
            * `component` - component
            * `contract` - contract
            * `field_update` - field_update
            * `package` - package
            * `payment_record` - payment_record
            * `programme` - programme
            * `project` - project
            * `public_report` - public_report
            * `site` - site
            * `survey_response` - survey_response
            * `survey_template` - survey_template
            * `task` - task
            * `tender` - tender
            * `user` - user
          x-spec-enum-id: 74227c276e2c5e51
        name:
          type: string
          description: For a report, its category.
        nameBn:
          type: string
        progressPct:
          type: integer
          nullable: true
          description: Set for a field update.
      required:
      - entityType
      - id
      - name
      - nameBn
      - progressPct
    RefreshRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh
    ReopenRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        reason:
          type: string
          description: Required. Kept in the history.
          maxLength: 500
    Report:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        category:
          enum:
          - pothole
          - broken_road
          - blocked_drain
          - waterlogging
          - water_supply
          - footpath
          - streetlight
          - sanitation
          - other
          type: string
          description: |-
            * `pothole` - pothole
            * `broken_road` - broken_road
            * `blocked_drain` - blocked_drain
            * `waterlogging` - waterlogging
            * `water_supply` - water_supply
            * `footpath` - footpath
            * `streetlight` - streetlight
            * `sanitation` - sanitation
            * `other` - other
          x-spec-enum-id: 8d81e215dbc89b5f
        status:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
          x-spec-enum-id: 05e131c87f9b0f9b
        description:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
        photoUrls:
          type: array
          items:
            type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        distanceM:
          type: integer
          nullable: true
          description: Set in the nearby feed.
        agencyId:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        componentId:
          type: string
          nullable: true
        followerCount:
          type: integer
        isHidden:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        agency:
          allOf:
          - $ref: '#/components/schemas/Agency'
          nullable: true
        assetName:
          type: string
          nullable: true
        componentName:
          type: string
          nullable: true
        duplicateOf:
          type: string
          nullable: true
        previousReportId:
          type: string
          nullable: true
        completionPhotoUrl:
          type: string
          nullable: true
        isFollowing:
          type: boolean
        isOwn:
          type: boolean
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEvent'
      required:
      - agency
      - agencyId
      - assetId
      - assetName
      - category
      - completionPhotoUrl
      - componentId
      - componentName
      - createdAt
      - description
      - distanceM
      - duplicateOf
      - followerCount
      - id
      - isFollowing
      - isHidden
      - isOwn
      - lat
      - lng
      - photoUrls
      - previousReportId
      - status
      - thumbnailUrl
      - timeline
      - updatedAt
    ReportCounts:
      type: object
      description: The agency's reports together with the unrouted ones. A count stops
        at its maximum.
      properties:
        open:
          type: integer
          maximum: 1000
        submitted:
          type: integer
          maximum: 1000
        acknowledged:
          type: integer
          maximum: 1000
        assigned:
          type: integer
          maximum: 1000
        inProgress:
          type: integer
          maximum: 1000
        unrouted:
          type: integer
          maximum: 1000
        flagged:
          type: integer
          maximum: 1000
      required:
      - acknowledged
      - assigned
      - flagged
      - inProgress
      - open
      - submitted
      - unrouted
    ReportPin:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        category:
          enum:
          - pothole
          - broken_road
          - blocked_drain
          - waterlogging
          - water_supply
          - footpath
          - streetlight
          - sanitation
          - other
          type: string
          description: |-
            * `pothole` - pothole
            * `broken_road` - broken_road
            * `blocked_drain` - blocked_drain
            * `waterlogging` - waterlogging
            * `water_supply` - water_supply
            * `footpath` - footpath
            * `streetlight` - streetlight
            * `sanitation` - sanitation
            * `other` - other
          x-spec-enum-id: 8d81e215dbc89b5f
        status:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
          x-spec-enum-id: 05e131c87f9b0f9b
      required:
      - category
      - id
      - lat
      - lng
      - status
    ReportSubmissionRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        category:
          enum:
          - pothole
          - broken_road
          - blocked_drain
          - waterlogging
          - water_supply
          - footpath
          - streetlight
          - sanitation
          - other
          type: string
          description: |-
            * `pothole` - pothole
            * `broken_road` - broken_road
            * `blocked_drain` - blocked_drain
            * `waterlogging` - waterlogging
            * `water_supply` - water_supply
            * `footpath` - footpath
            * `streetlight` - streetlight
            * `sanitation` - sanitation
            * `other` - other
          x-spec-enum-id: 8d81e215dbc89b5f
        description:
          type: string
          minLength: 10
          maxLength: 500
        photoUrls:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 3
          minItems: 1
        lat:
          type: number
          format: double
          maximum: 85.0
          minimum: -85.0
        lng:
          type: number
          format: double
          maximum: 180.0
          minimum: -180.0
        assetId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        componentId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        assetCode:
          type: string
          nullable: true
          minLength: 1
          description: A code that was scanned offline. An unknown code is dropped.
          maxLength: 200
        previousReportId:
          type: string
          nullable: true
          minLength: 1
          description: The fixed report whose problem is back.
          pattern: ^[A-Za-z0-9_-]{1,64}$
      required:
      - category
      - description
      - id
      - lat
      - lng
      - photoUrls
    ReportSummary:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        category:
          enum:
          - pothole
          - broken_road
          - blocked_drain
          - waterlogging
          - water_supply
          - footpath
          - streetlight
          - sanitation
          - other
          type: string
          description: |-
            * `pothole` - pothole
            * `broken_road` - broken_road
            * `blocked_drain` - blocked_drain
            * `waterlogging` - waterlogging
            * `water_supply` - water_supply
            * `footpath` - footpath
            * `streetlight` - streetlight
            * `sanitation` - sanitation
            * `other` - other
          x-spec-enum-id: 8d81e215dbc89b5f
        status:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
          x-spec-enum-id: 05e131c87f9b0f9b
        description:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
        photoUrls:
          type: array
          items:
            type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        distanceM:
          type: integer
          nullable: true
          description: Set in the nearby feed.
        agencyId:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        componentId:
          type: string
          nullable: true
        followerCount:
          type: integer
        isHidden:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - agencyId
      - assetId
      - category
      - componentId
      - createdAt
      - description
      - distanceM
      - followerCount
      - id
      - isHidden
      - lat
      - lng
      - photoUrls
      - status
      - thumbnailUrl
      - updatedAt
    ReportSummaryCursorPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReportSummary'
        next:
          type: string
          nullable: true
    ReportSummaryPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReportSummary'
        next:
          type: integer
          nullable: true
    ReturnRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        comment:
          type: string
          description: Required. Tells the submitter what to correct.
          maxLength: 500
    SingleStatusChangeRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        status:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
          x-spec-enum-id: 05e131c87f9b0f9b
        note:
          type: string
          description: Shown on the public timeline.
          maxLength: 500
        reason:
          type: string
          description: Required for `rejected`. Shown on the public timeline.
          maxLength: 500
        duplicateOf:
          type: string
          nullable: true
          minLength: 1
          description: Required for `duplicate`.
          pattern: ^[A-Za-z0-9_-]{1,64}$
        completionUpdateId:
          type: string
          nullable: true
          minLength: 1
          description: With `fixed`, publishes a copy of this approved update's photo.
          pattern: ^[A-Za-z0-9_-]{1,64}$
      required:
      - status
    Site:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        projectId:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        radiusM:
          type: integer
      required:
      - id
      - lat
      - lng
      - name
      - projectId
      - radiusM
    SitePin:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        name:
          type: string
        projectId:
          type: string
        projectName:
          type: string
      required:
      - id
      - lat
      - lng
      - name
      - projectId
      - projectName
    StaffMember:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        name:
          type: string
        username:
          type: string
        role:
          enum:
          - field
          - supervisor
          - manager
          type: string
          description: |-
            * `field` - field
            * `supervisor` - supervisor
            * `manager` - manager
          x-spec-enum-id: 4ad0f18d6b6ba036
        isContractor:
          type: boolean
      required:
      - id
      - isContractor
      - name
      - role
      - username
    StaffMemberPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffMember'
        next:
          type: integer
          nullable: true
    StatusCount:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        status:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
          x-spec-enum-id: a14ebb229d64a2e0
        count:
          type: integer
      required:
      - count
      - status
    SubmissionCounts:
      type: object
      description: Pending submissions that the caller may decide. A count stops at
        its maximum.
      properties:
        pending:
          type: integer
          maximum: 1000
        fieldUpdate:
          type: integer
          maximum: 1000
        surveyResponse:
          type: integer
          maximum: 1000
        flagged:
          type: integer
          maximum: 1000
      required:
      - fieldUpdate
      - flagged
      - pending
      - surveyResponse
    SurveyField:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        key:
          type: string
        labelBn:
          type: string
        type:
          enum:
          - text
          - number
          - choice
          - photo
          - gps
          - date
          type: string
          description: |-
            * `text` - text
            * `number` - number
            * `choice` - choice
            * `photo` - photo
            * `gps` - gps
            * `date` - date
          x-spec-enum-id: b9997f4ac0504013
        options:
          type: array
          items:
            type: string
        optionsBn:
          type: array
          items:
            type: string
        minValue:
          type: number
          format: double
          nullable: true
        maxValue:
          type: number
          format: double
          nullable: true
        label:
          type: string
        required:
          type: boolean
      required:
      - key
      - label
      - labelBn
      - maxValue
      - minValue
      - options
      - optionsBn
      - required
      - type
    SurveyResponse:
      type: object
      description: Reads rows from `select_survey_responses`.
      properties:
        id:
          type: string
        taskId:
          type: string
          nullable: true
        taskTitle:
          type: string
          nullable: true
        projectId:
          type: string
          nullable: true
        projectName:
          type: string
          nullable: true
        siteId:
          type: string
          nullable: true
        siteName:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        assetName:
          type: string
          nullable: true
        submitterId:
          type: string
        submitterName:
          type: string
        supersedesId:
          type: string
          nullable: true
        capturedAt:
          type: string
          format: date-time
        syncedAt:
          type: string
          format: date-time
        flags:
          type: array
          items:
            enum:
            - off_site
            - low_accuracy
            - mock_location
            - clock_skew
            - duplicate_photo
            - progress_decreased
            - task_changed
            type: string
            description: |-
              * `off_site` - off_site
              * `low_accuracy` - low_accuracy
              * `mock_location` - mock_location
              * `clock_skew` - clock_skew
              * `duplicate_photo` - duplicate_photo
              * `progress_decreased` - progress_decreased
              * `task_changed` - task_changed
            x-spec-enum-id: c0be131eec4434c3
        reviewStatus:
          enum:
          - pending
          - returned
          - approved
          type: string
          description: |-
            * `pending` - pending
            * `returned` - returned
            * `approved` - approved
          x-spec-enum-id: 420cfa54ae2866c9
        reviewComment:
          type: string
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        templateId:
          type: string
        templateTitle:
          type: string
        templateTitleBn:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        distanceM:
          type: number
          format: double
          nullable: true
        radiusM:
          type: integer
          nullable: true
        answers:
          type: object
          description: By field key. A photo is a URL, a date is ISO 8601, a choice
            is its option.
          additionalProperties:
            oneOf:
            - type: string
            - type: number
            - $ref: '#/components/schemas/LocationFix'
          readOnly: true
        reviewedByName:
          type: string
          nullable: true
        reportId:
          type: string
          nullable: true
        reportStatus:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          - null
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
          x-spec-enum-id: 05e131c87f9b0f9b
          nullable: true
        supersededById:
          type: string
          nullable: true
          readOnly: true
          description: The latest resubmission.
        template:
          $ref: '#/components/schemas/SurveyTemplate'
        photoStamps:
          type: object
          additionalProperties:
            $ref: '#/components/schemas/PhotoStamp'
        lat:
          type: number
          format: double
          nullable: true
          description: The position farthest from the target.
        lng:
          type: number
          format: double
          nullable: true
        targetLat:
          type: number
          format: double
          nullable: true
        targetLng:
          type: number
          format: double
          nullable: true
      required:
      - accuracyM
      - answers
      - assetId
      - assetName
      - capturedAt
      - distanceM
      - flags
      - id
      - lat
      - lng
      - photoStamps
      - projectId
      - projectName
      - radiusM
      - reportId
      - reportStatus
      - reviewComment
      - reviewStatus
      - reviewedAt
      - reviewedByName
      - siteId
      - siteName
      - submitterId
      - submitterName
      - supersededById
      - supersedesId
      - syncedAt
      - targetLat
      - targetLng
      - taskId
      - taskTitle
      - template
      - templateId
      - templateTitle
      - templateTitleBn
      - thumbnailUrl
    SurveyResponseInputRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        taskId:
          type: string
          nullable: true
          minLength: 1
          description: Decides the site and package.
          pattern: ^[A-Za-z0-9_-]{1,64}$
        siteId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        assetId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        supersedesId:
          type: string
          nullable: true
          minLength: 1
          description: The returned submission that this corrects.
          pattern: ^[A-Za-z0-9_-]{1,64}$
        capturedAt:
          type: string
          format: date-time
        templateId:
          type: string
          minLength: 1
          description: The version that the answers were filled in.
          pattern: ^[A-Za-z0-9_-]{1,64}$
        answers:
          type: object
          description: By field key. A photo is a URL, a date is ISO 8601, a choice
            is its option.
          additionalProperties:
            oneOf:
            - type: string
            - type: number
            - $ref: '#/components/schemas/LocationFix'
        photoStamps:
          type: object
          additionalProperties:
            $ref: '#/components/schemas/PhotoStampRequest'
      required:
      - answers
      - capturedAt
      - id
      - templateId
    SurveyResponseSummary:
      type: object
      description: Reads rows from `select_survey_responses`.
      properties:
        id:
          type: string
        taskId:
          type: string
          nullable: true
        taskTitle:
          type: string
          nullable: true
        projectId:
          type: string
          nullable: true
        projectName:
          type: string
          nullable: true
        siteId:
          type: string
          nullable: true
        siteName:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        assetName:
          type: string
          nullable: true
        submitterId:
          type: string
        submitterName:
          type: string
        supersedesId:
          type: string
          nullable: true
        capturedAt:
          type: string
          format: date-time
        syncedAt:
          type: string
          format: date-time
        flags:
          type: array
          items:
            enum:
            - off_site
            - low_accuracy
            - mock_location
            - clock_skew
            - duplicate_photo
            - progress_decreased
            - task_changed
            type: string
            description: |-
              * `off_site` - off_site
              * `low_accuracy` - low_accuracy
              * `mock_location` - mock_location
              * `clock_skew` - clock_skew
              * `duplicate_photo` - duplicate_photo
              * `progress_decreased` - progress_decreased
              * `task_changed` - task_changed
            x-spec-enum-id: c0be131eec4434c3
        reviewStatus:
          enum:
          - pending
          - returned
          - approved
          type: string
          description: |-
            * `pending` - pending
            * `returned` - returned
            * `approved` - approved
          x-spec-enum-id: 420cfa54ae2866c9
        reviewComment:
          type: string
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        templateId:
          type: string
        templateTitle:
          type: string
        templateTitleBn:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        distanceM:
          type: number
          format: double
          nullable: true
        radiusM:
          type: integer
          nullable: true
      required:
      - accuracyM
      - assetId
      - assetName
      - capturedAt
      - distanceM
      - flags
      - id
      - projectId
      - projectName
      - radiusM
      - reviewComment
      - reviewStatus
      - reviewedAt
      - siteId
      - siteName
      - submitterId
      - submitterName
      - supersedesId
      - syncedAt
      - taskId
      - taskTitle
      - templateId
      - templateTitle
      - templateTitleBn
      - thumbnailUrl
    SurveyResponseSummaryCursorPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SurveyResponseSummary'
        next:
          type: string
          nullable: true
    SurveyTemplate:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        agencyId:
          type: string
          nullable: true
          description: Null for a ready-made form.
        seriesId:
          type: string
        version:
          type: integer
        title:
          type: string
        titleBn:
          type: string
        fields:
          type: array
          items:
            $ref: '#/components/schemas/SurveyField'
      required:
      - agencyId
      - fields
      - id
      - seriesId
      - title
      - titleBn
      - version
    SurveyTemplatePage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SurveyTemplate'
        next:
          type: integer
          nullable: true
    Task:
      type: object
      description: Reads rows from `add_task_details`, and `latest_templates` from
        the context.
      properties:
        id:
          type: string
        title:
          type: string
        status:
          enum:
          - open
          - submitted
          - returned
          - approved
          - cancelled
          type: string
          description: |-
            * `open` - open
            * `submitted` - submitted
            * `returned` - returned
            * `approved` - approved
            * `cancelled` - cancelled
          x-spec-enum-id: 2075f1dc2efe680c
        dueDate:
          type: string
          format: date
        returnComment:
          type: string
        assigneeId:
          type: string
        assigneeName:
          type: string
        projectId:
          type: string
          nullable: true
        projectName:
          type: string
          nullable: true
        packageId:
          type: string
          nullable: true
        packageName:
          type: string
          nullable: true
        siteId:
          type: string
          nullable: true
        reportId:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        surveyTemplateId:
          type: string
          nullable: true
        target:
          allOf:
          - $ref: '#/components/schemas/LocationTarget'
          nullable: true
        createdBy:
          type: string
        createdByName:
          type: string
        createdAt:
          type: string
          format: date-time
        packageProgressPct:
          type: integer
          nullable: true
        report:
          allOf:
          - $ref: '#/components/schemas/TaskReport'
          nullable: true
        asset:
          allOf:
          - $ref: '#/components/schemas/TaskAsset'
          nullable: true
        surveyTemplate:
          allOf:
          - $ref: '#/components/schemas/SurveyTemplate'
          nullable: true
          readOnly: true
          description: The latest version.
        updates:
          type: array
          items:
            $ref: '#/components/schemas/FieldUpdateSummary'
        surveyResponses:
          type: array
          items:
            $ref: '#/components/schemas/AnsweredSurveyResponse'
      required:
      - asset
      - assetId
      - assigneeId
      - assigneeName
      - createdAt
      - createdBy
      - createdByName
      - dueDate
      - id
      - packageId
      - packageName
      - packageProgressPct
      - projectId
      - projectName
      - report
      - reportId
      - returnComment
      - siteId
      - status
      - surveyResponses
      - surveyTemplate
      - surveyTemplateId
      - target
      - title
      - updates
    TaskAsset:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        name:
          type: string
        components:
          type: array
          items:
            $ref: '#/components/schemas/TaskComponent'
      required:
      - components
      - id
      - name
    TaskComponent:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    TaskCounts:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        returned:
          type: integer
        open:
          type: integer
        submitted:
          type: integer
        overdue:
          type: integer
      required:
      - open
      - overdue
      - returned
      - submitted
    TaskInputRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
          minLength: 1
          description: The id of the new task.
          pattern: ^[A-Za-z0-9_-]{1,64}$
        title:
          type: string
          minLength: 1
          maxLength: 200
        assigneeId:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        dueDate:
          type: string
          format: date
        projectId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        packageId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        siteId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        assetId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        surveyTemplateId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        reportId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      required:
      - assigneeId
      - dueDate
      - title
    TaskPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        next:
          type: integer
          nullable: true
    TaskReport:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        category:
          enum:
          - pothole
          - broken_road
          - blocked_drain
          - waterlogging
          - water_supply
          - footpath
          - streetlight
          - sanitation
          - other
          type: string
          description: |-
            * `pothole` - pothole
            * `broken_road` - broken_road
            * `blocked_drain` - blocked_drain
            * `waterlogging` - waterlogging
            * `water_supply` - water_supply
            * `footpath` - footpath
            * `streetlight` - streetlight
            * `sanitation` - sanitation
            * `other` - other
          x-spec-enum-id: 8d81e215dbc89b5f
        status:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
          x-spec-enum-id: 05e131c87f9b0f9b
        description:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
      required:
      - category
      - description
      - id
      - status
      - thumbnailUrl
    TaskSummary:
      type: object
      description: Reads rows from `select_task_summaries`.
      properties:
        id:
          type: string
        title:
          type: string
        status:
          enum:
          - open
          - submitted
          - returned
          - approved
          - cancelled
          type: string
          description: |-
            * `open` - open
            * `submitted` - submitted
            * `returned` - returned
            * `approved` - approved
            * `cancelled` - cancelled
          x-spec-enum-id: 2075f1dc2efe680c
        dueDate:
          type: string
          format: date
        returnComment:
          type: string
        assigneeId:
          type: string
        assigneeName:
          type: string
        projectId:
          type: string
          nullable: true
        projectName:
          type: string
          nullable: true
        packageId:
          type: string
          nullable: true
        packageName:
          type: string
          nullable: true
        siteId:
          type: string
          nullable: true
        reportId:
          type: string
          nullable: true
        assetId:
          type: string
          nullable: true
        surveyTemplateId:
          type: string
          nullable: true
        target:
          allOf:
          - $ref: '#/components/schemas/LocationTarget'
          nullable: true
      required:
      - assetId
      - assigneeId
      - assigneeName
      - dueDate
      - id
      - packageId
      - packageName
      - projectId
      - projectName
      - reportId
      - returnComment
      - siteId
      - status
      - surveyTemplateId
      - target
      - title
    TaskSummaryPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TaskSummary'
        next:
          type: integer
          nullable: true
    Tender:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        projectId:
          type: string
        projectName:
          type: string
        contractId:
          type: string
          nullable: true
          description: The awarded contract.
        reference:
          type: string
        openDate:
          type: string
          format: date
        closeDate:
          type: string
          format: date
        status:
          enum:
          - draft
          - open
          - awarded
          - cancelled
          type: string
          description: |-
            * `draft` - draft
            * `open` - open
            * `awarded` - awarded
            * `cancelled` - cancelled
          x-spec-enum-id: 2a07006e96604569
      required:
      - closeDate
      - contractId
      - id
      - openDate
      - projectId
      - projectName
      - reference
      - status
    TenderPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tender'
        next:
          type: integer
          nullable: true
    TimelineEvent:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        status:
          enum:
          - submitted
          - acknowledged
          - assigned
          - in_progress
          - fixed
          - rejected
          - duplicate
          type: string
          description: |-
            * `submitted` - submitted
            * `acknowledged` - acknowledged
            * `assigned` - assigned
            * `in_progress` - in_progress
            * `fixed` - fixed
            * `rejected` - rejected
            * `duplicate` - duplicate
          x-spec-enum-id: 05e131c87f9b0f9b
        at:
          type: string
          format: date-time
        agency:
          allOf:
          - $ref: '#/components/schemas/Agency'
          nullable: true
        note:
          type: string
      required:
      - agency
      - at
      - note
      - status
    Tokens:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - access
      - refresh
      - user
    TransferRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        reason:
          type: string
          description: Required. Kept in the history, and not public.
          maxLength: 500
        agencyId:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      required:
      - agencyId
    TriageDetail:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        flags:
          type: array
          items:
            $ref: '#/components/schemas/FlagCount'
        completionUpdates:
          type: array
          items:
            $ref: '#/components/schemas/CompletionUpdate'
        hideReason:
          type: string
          description: Set while the agency can restore the hidden content.
        transferReason:
          type: string
      required:
      - completionUpdates
      - flags
      - hideReason
      - transferReason
    TriageReasonRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        reason:
          type: string
          description: Required. Kept in the history, and not public.
          maxLength: 500
    UnreadCount:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        count:
          type: integer
          description: At most 100.
      required:
      - count
    User:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        id:
          type: string
        role:
          enum:
          - citizen
          - field
          - supervisor
          - manager
          type: string
          description: |-
            * `citizen` - citizen
            * `field` - field
            * `supervisor` - supervisor
            * `manager` - manager
          x-spec-enum-id: 312aea877ed8ab4c
        name:
          type: string
        username:
          type: string
          nullable: true
        email:
          type: string
        phone:
          type: string
        agencyId:
          type: string
          nullable: true
        agencyName:
          type: string
          nullable: true
        agencyNameBn:
          type: string
          nullable: true
        isReadOnly:
          type: boolean
        isContractor:
          type: boolean
      required:
      - agencyId
      - agencyName
      - agencyNameBn
      - email
      - id
      - isContractor
      - isReadOnly
      - name
      - phone
      - role
      - username
    VerificationRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
      properties:
        reason:
          type: string
          description: Required for an amount above the limit at the contract's mean
            progress.
          maxLength: 500
        expectedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          description: Verification is refused if the bill's amount differs.
    WeightedPoint:
      type: object
      description: The records of one layer in one grid cell, at their mean location.
      properties:
        layer:
          enum:
          - reports
          - assets
          - sites
          - projects
          type: string
          description: |-
            * `reports` - reports
            * `assets` - assets
            * `sites` - sites
            * `projects` - projects
          x-spec-enum-id: b482d1a0cf05e5f6
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        count:
          type: integer
      required:
      - count
      - lat
      - layer
      - lng
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
