paths:
  /healthz:
    get:
      operationId: checkHealth
      tags: [health]
      summary: Check that the process serves requests
      security: []
      responses:
        '200':
          description: The process is alive.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }

  /readyz:
    get:
      operationId: checkReadiness
      tags: [health]
      summary: Check that the server can reach its database
      security: []
      responses:
        '200':
          description: The server is ready for traffic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }
