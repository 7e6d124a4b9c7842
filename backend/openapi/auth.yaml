paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Email a six-digit sign-in code
      description: >-
        Error codes: invalidEmail (422), tooManyCodes (429), mailUnavailable (503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204':
          description: The code was sent, whether or not the address is known.
        default: { $ref: '#/components/responses/Problem' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a sign-in code for a session
      description: >-
        Error codes: wrongCode (422), codeExpired (422), noOrganization (403).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/renew:
    post:
      operationId: renewSession
      tags: [auth]
      summary: Extend the session to 90 days from now
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: A new token for the same session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: End the session
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '204':
          description: Every token of the session is revoked.
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254, example: asha@example.com }
    SignInRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254, example: asha@example.com }
        code: { type: string, maxLength: 16, description: Spaces and dashes are ignored. }
    Session:
      type: object
      required: [token, expiresAt]
      properties:
        token:
          { type: string, description: "A JWT with the claims sub (the user's ID), iat and exp." }
        expiresAt: { type: string, format: date-time }
