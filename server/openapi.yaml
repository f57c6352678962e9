openapi: 3.0.3
info:
  title: Crumbnote API
  version: 1.0.0
  description: Purchases, restore by e-mail, the advisor and photo backup. Every error
    is an `ApiError`; clients branch on its `code`. A JSON request body holds at most
    1 MiB. The `Socket*` components describe the WebSocket at `/ws/entitlement`.
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: |-
        Delete the account with its address and photos.

        Its store receipt can open a new, empty account afterwards.
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `not_authenticated`: The token is missing, invalid or expired.
            `account_deleted`: The token's account no longer exists.
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /advisor:
    post:
      operationId: askAdvisor
      description: |-
        Answer a baking question within 18 seconds.

        An account gets 30 answers per UTC day; a failed call does not count. Questions are neither
        stored nor logged.
      tags:
      - advisor
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdvisorRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdvisorReply'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`: The request is invalid.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `not_authenticated`: The token is missing, invalid or expired.
            `account_deleted`: The token's account no longer exists.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`pro_required`: The account does not have Pro.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: The request body exceeds the size limit.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`: The Content-Type is not supported.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`daily_limit_reached`: The UTC day''s questions are used up.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '502':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`advisor_failed`: The model server returned no answer.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `advisor_unavailable`: No advisor model is configured.
            `service_unavailable`: PostgreSQL or Redis is unavailable.
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`advisor_timeout`: The model server did not answer in time.'
  /entitlement:
    get:
      operationId: getEntitlement
      description: Return the account's current entitlement.
      tags:
      - entitlement
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `not_authenticated`: The token is missing, invalid or expired.
            `account_deleted`: The token's account no longer exists.
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /health:
    get:
      operationId: getHealth
      description: Check that PostgreSQL and Redis answer.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /photos/{id}:
    get:
      operationId: downloadPhoto
      description: Download one of the account's photos. Pro is not required.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `not_authenticated`: The token is missing, invalid or expired.
            `account_deleted`: The token's account no longer exists.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`: The resource does not exist.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
    put:
      operationId: uploadPhoto
      description: |-
        Create or replace a photo: a JPEG of at most 10 MiB and 52 megapixels.

        `id` is scoped to the account. An account stores at most 10,000 photos
        and, by default, 2 GiB.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoBackup'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_photo`: The body is not a complete JPEG image.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `not_authenticated`: The token is missing, invalid or expired.
            `account_deleted`: The token's account no longer exists.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`pro_required`: The account does not have Pro.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`photo_quota_exceeded`: The account''s photo quota is full.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: The request body exceeds the size limit.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`: The Content-Type is not supported.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
    delete:
      operationId: deletePhoto
      description: Delete one of the account's photos. Idempotent; Pro is not required.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `not_authenticated`: The token is missing, invalid or expired.
            `account_deleted`: The token's account no longer exists.
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /purchases:
    post:
      operationId: registerPurchase
      description: |-
        Verify a store receipt and open the account that holds its payment.

        Idempotent by payment; repeating a revoked payment returns `isPro: false`. The access token
        is optional: with one, a new payment goes to that account instead of a new account.
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - accessToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `invalid_request`: The request is invalid.
            `invalid_receipt`: The store did not confirm the receipt.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `not_authenticated`: The token is missing, invalid or expired.
            `account_deleted`: The token's account no longer exists.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: The request body exceeds the size limit.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`: The Content-Type is not supported.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`: The address or client sent too many requests.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `purchases_unavailable`: Receipts cannot be verified.
            `service_unavailable`: PostgreSQL or Redis is unavailable.
  /restore/confirm:
    post:
      operationId: confirmRestoreCode
      description: |-
        Exchange a code for the entitlement and tokens.

        A code works once and allows 5 attempts. The errors are the same for known and unknown
        addresses. An account whose Pro was revoked is restored with `isPro: false`.
      tags:
      - restore
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RestoreConfirmRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `invalid_request`: The request is invalid.
            `wrong_code`: The code does not match.
            `code_expired`: The code is expired, used or never requested.
            `too_many_attempts`: The code has no attempts left.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: The request body exceeds the size limit.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`: The Content-Type is not supported.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`: The address or client sent too many requests.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /restore/request:
    post:
      operationId: requestRestoreCode
      description: |-
        Mail a 6-digit code, valid for 10 minutes, that replaces any earlier one.

        The response is the same for known and unknown addresses. An address gets 5 requests an
        hour and 10 a day.
      tags:
      - restore
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RestoreCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`: The request is invalid.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: The request body exceeds the size limit.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`: The Content-Type is not supported.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`: The address or client sent too many requests.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /token/refresh:
    post:
      operationId: refreshTokens
      description: |-
        Issue a new token pair.

        The old refresh token stays valid until it expires, so a lost response can be retried.
      tags:
      - token
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`: The request is invalid.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: |-
            `not_authenticated`: The token is missing, invalid or expired.
            `account_deleted`: The token's account no longer exists.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: The request body exceeds the size limit.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`: The Content-Type is not supported.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`: An unexpected error occurred.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
components:
  schemas:
    AdvisorBakeRequest:
      type: object
      properties:
        recipe:
          allOf:
          - $ref: '#/components/schemas/AdvisorRecipeRequest'
          nullable: true
          description: The snapshot as baked, if the bake has one.
        modifications:
          type: array
          items:
            type: string
            maxLength: 500
          maxItems: 200
        notes:
          type: string
          maxLength: 5000
        rating:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - modifications
      - notes
      - rating
    AdvisorIngredientRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        grams:
          type: number
          format: double
          minimum: 0
      required:
      - grams
      - name
    AdvisorRecipeRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        category:
          $ref: '#/components/schemas/RecipeCategory'
        ovenTemp:
          type: number
          format: double
          nullable: true
        tempUnit:
          $ref: '#/components/schemas/TempUnit'
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/AdvisorIngredientRequest'
          maxItems: 100
        stages:
          type: array
          items:
            $ref: '#/components/schemas/AdvisorStageRequest'
          maxItems: 50
      required:
      - category
      - ingredients
      - name
      - ovenTemp
      - stages
      - tempUnit
    AdvisorReply:
      type: object
      properties:
        text:
          type: string
      required:
      - text
    AdvisorRequest:
      type: object
      properties:
        question:
          type: string
          minLength: 1
          maxLength: 2000
        bake:
          allOf:
          - $ref: '#/components/schemas/AdvisorBakeRequest'
          nullable: true
      required:
      - question
    AdvisorStageRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        minutes:
          type: integer
          minimum: 0
          description: 0 for a skipped stage.
      required:
      - minutes
      - name
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For logs and developers; the wording may change.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: 'With `invalid_request`: messages by dotted field path.'
        retryAfterSeconds:
          type: integer
          description: 'With status 429: the time until the limit resets.'
      required:
      - code
      - message
    Entitlement:
      type: object
      properties:
        isPro:
          type: boolean
        email:
          type: string
          readOnly: true
          description: Empty when no purchase named an address, or when it restores
            another account.
        customerId:
          type: string
          format: uuid
        paymentId:
          type: string
          description: Empty when an operator granted Pro without a payment.
        activatedAt:
          type: string
          format: date-time
      required:
      - activatedAt
      - customerId
      - email
      - isPro
      - paymentId
    ErrorCode:
      enum:
      - invalid_request
      - not_authenticated
      - account_deleted
      - pro_required
      - not_found
      - method_not_allowed
      - payload_too_large
      - unsupported_media_type
      - rate_limited
      - server_error
      - service_unavailable
      - invalid_receipt
      - purchases_unavailable
      - wrong_code
      - code_expired
      - too_many_attempts
      - daily_limit_reached
      - advisor_unavailable
      - advisor_failed
      - advisor_timeout
      - invalid_photo
      - photo_quota_exceeded
      type: string
    Health:
      type: object
      properties:
        isHealthy:
          type: boolean
      required:
      - isHealthy
    PhotoBackup:
      type: object
      properties:
        handle:
          type: string
          description: The `id` to download or delete the photo with.
      required:
      - handle
    PurchaseRequest:
      type: object
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 200000
        email:
          description: The address for restoring. Ignored when the account already
            has one.
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
      required:
      - receipt
    RecipeCategory:
      enum:
      - bread
      - cookie
      - cake
      - pastry
      - other
      type: string
    RestoreCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    RestoreConfirmRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: 6 digits. Spaces and hyphens are ignored.
          maxLength: 32
      required:
      - code
      - email
    Session:
      type: object
      properties:
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        tokens:
          $ref: '#/components/schemas/Tokens'
      required:
      - entitlement
      - tokens
    TempUnit:
      enum:
      - C
      - F
      type: string
    TokenRefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refreshToken
    Tokens:
      type: object
      properties:
        accessToken:
          type: string
          description: Valid for 15 minutes.
        refreshToken:
          type: string
          description: Valid for 365 days.
      required:
      - accessToken
      - refreshToken
    SocketAuthenticateMessage:
      description: The client's first and only message.
      type: object
      properties:
        type:
          type: string
          enum:
          - authenticate
        accessToken:
          type: string
      required:
      - type
      - accessToken
    SocketEntitlementMessage:
      description: Sent by the server after authentication and after every change.
      type: object
      properties:
        type:
          type: string
          enum:
          - entitlement
        entitlement:
          $ref: '#/components/schemas/Entitlement'
      required:
      - type
      - entitlement
    SocketCloseCode:
      description: '4400: invalid_message, 4401: not_authenticated, 4408: authentication_timeout,
        4410: account_deleted'
      type: integer
      enum:
      - 4400
      - 4401
      - 4408
      - 4410
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
