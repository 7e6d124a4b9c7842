paths:
  /approvals:
    get:
      operationId: listApprovals
      tags: [approvals]
      summary: List the requests that wait for the caller, or that they decided, newest first
      x-roles: [supervisor, admin]
      parameters:
        - name: kind
          in: query
          description: Every kind by default.
          schema: { $ref: '#/components/schemas/ApprovalKind' }
        - name: view
          in: query
          description: pending by default.
          schema: { $ref: '#/components/schemas/ApprovalView' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovalPage' }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/counts:
    get:
      operationId: getApprovalCounts
      tags: [approvals]
      summary: Count the requests of each kind that wait for the caller
      x-roles: [supervisor, admin]
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovalCounts' }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/decisions:
    post:
      operationId: decideApprovals
      tags: [approvals]
      summary: Make the same decision on several requests, each on its own
      x-roles: [supervisor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BulkDecision' }
      responses:
        '200':
          description: One result per ID, in the order of ids.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DecisionResultList' }
        default: { $ref: '#/components/responses/Problem' }
  /approvals/{id}/decision:
    post:
      operationId: decideApproval
      tags: [approvals]
      summary: Approve or reject a request
      description: The first decision wins. A later one gets 409, unless it is that approver's retry.
      x-roles: [supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApprovalDecision' }
      responses:
        '200':
          description: The decided request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovalItem' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    ApprovalKind:
      type: string
      enum: [attendance, leave, visitor, vehicle]
    ApprovalStatus:
      type: string
      enum: [pending, approved, rejected, cancelled]
    Decision:
      type: string
      enum: [approved, rejected]
    ApprovalProgress:
      description: Whom a request waits on, or who decided it.
      type: object
      required: [status, waitingOn]
      properties:
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        waitingOn:
          description: Names of those who can decide now. A pending request without any has no possible approver.
          type: array
          maxItems: 10000
          items: { type: string, maxLength: 200 }
        approverId: { type: string, format: uuid }
        approverName: { type: string, maxLength: 200 }
        decidedAt: { type: string, format: date-time }
        comment: { type: string, maxLength: 500 }
    ApprovalView:
      type: string
      enum: [pending, decided]
    ApprovalItem:
      description: A request, with its details in the property that kind names.
      type: object
      required: [id, kind, status, requesterId, requesterName, summary, createdAt, approval]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        requesterId: { type: string, format: uuid }
        requesterName: { type: string }
        summary: { type: string }
        createdAt: { type: string, format: date-time }
        approval: { $ref: '#/components/schemas/ApprovalProgress' }
        attendance: { $ref: '#/components/schemas/AttendanceRequest' }
        visitor: { $ref: '#/components/schemas/Visitor' }
        leave: { $ref: '#/components/schemas/LeaveApproval' }
        vehicle: { $ref: '#/components/schemas/VehicleLog' }
    ApprovalPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ApprovalItem' }
        nextCursor: { type: string }
    ApprovalCounts:
      type: object
      required: [attendance, leave, visitor, vehicle, total]
      properties:
        attendance: { type: integer }
        leave: { type: integer }
        visitor: { type: integer }
        vehicle: { type: integer }
        total: { type: integer }
    DecisionComment:
      type: string
      description: Required for a rejection.
      maxLength: 500
    ApprovalDecision:
      type: object
      required: [kind, decision]
      properties:
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        decision: { $ref: '#/components/schemas/Decision' }
        comment: { $ref: '#/components/schemas/DecisionComment' }
        addToRegister:
          type: boolean
          description: When approving a vehicle, also makes its plate known.
    BulkDecision:
      type: object
      required: [ids, kind, decision]
      properties:
        ids:
          type: array
          minItems: 1
          maxItems: 200
          items: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        decision: { $ref: '#/components/schemas/Decision' }
        comment: { $ref: '#/components/schemas/DecisionComment' }
    DecisionResult:
      description: Has status when the decision was recorded, and problem when it was not.
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        problem: { $ref: '#/components/schemas/Problem' }
    DecisionResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DecisionResult' }
