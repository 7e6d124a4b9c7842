paths:
  /me/card:
    get:
      operationId: getMyCard
      tags: [cards]
      summary: Get the caller's current card, or else the latest one
      description: Answers 404 `cardNotFound` when the caller has never had a card.
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: The card
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MyCard' }
        default: { $ref: '#/components/responses/Problem' }

  /cards:
    get:
      operationId: listCards
      tags: [cards]
      summary: List cards by holder name
      description: The search matches a holder's name or part of a card number.
      x-roles: [admin]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/CardStatus' } }
        - { name: userId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of cards
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: issueCard
      tags: [cards]
      summary: Issue a card, replacing the user's active one
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, userId]
              properties:
                id: { type: string, format: uuid }
                userId: { type: string, format: uuid }
                expiryDate: { $ref: '#/components/schemas/CardExpiryDate' }
                expiresAt:
                  description: An exact expiry, at most 10 years ahead. It overrides `expiryDate`.
                  type: string
                  format: date-time
      responses:
        '201':
          description: The card
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Problem' }

  /cards/counts:
    get:
      operationId: getCardCounts
      tags: [cards]
      summary: Count cards by status, and the active users without a card
      x-roles: [admin]
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardCounts' }
        default: { $ref: '#/components/responses/Problem' }

  /cards/missing:
    get:
      operationId: listUsersWithoutCard
      tags: [cards]
      summary: List the active users who have no active card, by name
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of users
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserWithoutCardPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: issueMissingCards
      tags: [cards]
      summary: Issue a card to every active user who has no active card
      description: Needs no `id`, because a retry finds nobody without a card.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                expiryDate: { $ref: '#/components/schemas/CardExpiryDate' }
      responses:
        '200':
          description: The number of cards issued
          content:
            application/json:
              schema:
                type: object
                required: [issuedCount]
                properties:
                  issuedCount: { type: integer, minimum: 0, maximum: 10000000 }
        default: { $ref: '#/components/responses/Problem' }

  /cards/{id}:
    get:
      operationId: getCard
      tags: [cards]
      summary: Get a card
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The card
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Problem' }

  /cards/{id}/revoke:
    post:
      operationId: revokeCard
      tags: [cards]
      summary: Revoke a card
      description: >-
        Repeating a revocation with the same reason returns the card. Any other call for a card
        that is no longer active answers 409 `cardNotActive`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: '#/components/schemas/CardRevocationReason' }
      responses:
        '200':
          description: The revoked card
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    CardStatus:
      type: string
      enum: [active, revoked, expired]

    CardRevocationReason:
      description: >-
        `lostPhone` also ends the holder's sessions, and `leftOrganization` also deactivates the
        holder.
      type: string
      enum: [lostPhone, leftOrganization, replaced, other]

    CardExpiryDate:
      description: >-
        The last date on which the card works, at most 10 years ahead. Defaults to a year from
        today.
      type: string
      format: date

    Card:
      type: object
      required:
        - id
        - userId
        - userName
        - userActive
        - cardNumber
        - status
        - issuedAt
        - issuedBy
        - issuedByName
        - expiresAt
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        userName: { type: string, maxLength: 200 }
        userActive: { type: boolean }
        cardNumber: { type: string, maxLength: 12 }
        status: { $ref: '#/components/schemas/CardStatus' }
        issuedAt: { type: string, format: date-time }
        issuedBy: { type: string, format: uuid }
        issuedByName: { type: string, maxLength: 200 }
        expiresAt: { type: string, format: date-time }
        revokedAt: { type: string, format: date-time }
        revokedByName: { type: string, maxLength: 200 }
        revocationReason: { $ref: '#/components/schemas/CardRevocationReason' }

    MyCard:
      type: object
      required: [id, userId, cardNumber, status, issuedAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        cardNumber: { type: string, maxLength: 12 }
        status: { $ref: '#/components/schemas/CardStatus' }
        issuedAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        revokedAt: { type: string, format: date-time }
        totpSecret:
          description: >-
            The base32 secret of the card's RFC 6238 code (SHA-256, 8 digits, 30 s). Present only
            while the card is active.
          type: string
          maxLength: 52

    CardPage:
      type: object
      required: [items]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Card' } }
        nextCursor: { type: string, maxLength: 2048 }

    CardCounts:
      type: object
      required: [activeCount, revokedCount, expiredCount, missingCount]
      properties:
        activeCount: { type: integer, minimum: 0, maximum: 10000000 }
        revokedCount: { type: integer, minimum: 0, maximum: 10000000 }
        expiredCount: { type: integer, minimum: 0, maximum: 10000000 }
        missingCount: { type: integer, minimum: 0, maximum: 10000000 }

    UserWithoutCard:
      type: object
      required: [id, fullName, email]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string, maxLength: 200 }
        email: { type: string, maxLength: 254 }

    UserWithoutCardPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/UserWithoutCard' }
        nextCursor: { type: string, maxLength: 2048 }
