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
