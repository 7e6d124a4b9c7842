openapi: 3.0.3
info:
  title: Lintel API
  version: 1.0.0
  description: |
    Workplace access, attendance, leave, visitors and vehicles. `npm run generate` joins this
    document from backend/openapi/*.yaml.

    Dates are `YYYY-MM-DD` and wall-clock times `HH:MM`, both in the organization's time zone.
    Instants are RFC 3339. Every create carries a client-generated UUID `id`: its creator's retry
    returns the stored record, and anyone else gets 409.

    | Operation field | Meaning |
    | --- | --- |
    | `x-roles` | The caller needs one of these roles. |
    | `security: []` | No session is needed. An operation with neither field is denied. |
    | `x-max-body-bytes` | Replaces the default request body limit of 65,536 bytes. |
security:
  - bearerAuth: []

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor.
      allowEmptyValue: true
      schema: { type: string, maxLength: 2048 }
    Limit:
      name: limit
      in: query
      description: The page size, 50 by default.
      schema: { type: integer, minimum: 1, maximum: 200 }
    Search:
      name: search
      in: query
      description: Words to find, in any case.
      allowEmptyValue: true
      schema: { type: string, maxLength: 254 }
    LinkToken:
      name: token
      in: path
      required: true
      description: The last segment of a SignedLink's url.
      schema: { type: string, maxLength: 2048 }

  responses:
    Problem:
      description: The request failed. Responses 429 and 503 carry Retry-After.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    Problem:
      type: object
      description: An RFC 9457 problem document.
      required: [title, status, errorCode, detail, userMessage]
      properties:
        title: { type: string }
        status: { type: integer }
        errorCode: { type: string, description: A stable identifier for clients to switch on. }
        detail: { type: string, description: Technical text that names parameters and values. }
        userMessage: { type: string, description: The text that the app shows. }
        field: { type: string, description: The input that a form shows userMessage beside. }
    Role:
      type: string
      enum: [employee, supervisor, guard, admin]
      x-go-type: identity.Role
      x-go-type-import: { path: lintel/internal/identity }
    Direction:
      type: string
      enum: [in, out]
    WallClockTime:
      type: string
      description: HH:MM in the organization's time zone.
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      maxLength: 5
      example: '09:00'
    WorkWeek:
      type: array
      description: ISO weekdays, where 1 is Monday and 7 is Sunday.
      minItems: 1
      maxItems: 7
      uniqueItems: true
      items: { type: integer, format: int16, minimum: 1, maximum: 7 }
    SignedLink:
      type: object
      description: A link that opens in a browser for 5 minutes, while its issuer keeps their role.
      required: [url, expiresAt]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
