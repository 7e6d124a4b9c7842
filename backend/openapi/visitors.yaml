paths:
  /visitors:
    get:
      operationId: listVisitors
      tags: [visitors]
      summary: List the visits that the caller may read
      description: >-
        A visit is readable by its host, its creator, the host's reporting head, the guards of its
        site and the admins. `today` lists visitors inside first, then expected ones, then the rest.
        `search` matches the visitor's name, the company or the host's name.
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { name: view, in: query, schema: { $ref: '#/components/schemas/VisitorView' } }
        - $ref: '#/components/parameters/Search'
        - { name: siteId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of visits
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createVisitor
      tags: [visitors]
      summary: Register a visit
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorInput' }
      responses:
        '201':
          description: The visit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/Problem' }

  /visitors/{id}:
    get:
      operationId: getVisitor
      tags: [visitors]
      summary: Get a visit
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The visit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/Problem' }

  /visitors/{id}/decision:
    post:
      operationId: decideVisitor
      tags: [visitors]
      summary: Approve or reject a visit as its host or approver
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorDecisionInput' }
      responses:
        '200':
          description: The visit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/Problem' }

  /visitors/{id}/cancel:
    post:
      operationId: cancelVisitor
      tags: [visitors]
      summary: Cancel a visit, which ends its pass
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The visit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/Problem' }

  /visitor-photos/{id}:
    put:
      operationId: uploadVisitorPhoto
      tags: [visitor-photos]
      summary: Upload a photo for the photoId of a new visit
      description: A JPEG or PNG of up to 8 MB and 25 megapixels. The client generates `id`.
      x-roles: [employee, supervisor, guard, admin]
      x-max-body-bytes: 8454144
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: { type: string, format: binary, maxLength: 8388608 }
      responses:
        '204': { description: The photo is stored }
        default: { $ref: '#/components/responses/Problem' }

  /visitors/{id}/photo:
    get:
      operationId: getVisitorPhoto
      tags: [visitor-photos]
      summary: Get a visit's photo
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The photo, without metadata
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /passes/{token}:
    get:
      operationId: getVisitorPassPage
      tags: [visitor-passes]
      summary: Show a visitor's pass as a web page
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The pass
          content:
            text/html:
              schema: { type: string }
        '404':
          description: A page that says the pass is unknown, cancelled or over
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    VisitorStatus:
      type: string
      enum: [pending, approved, rejected, cancelled, checkedIn, checkedOut, expired]

    VisitorView:
      type: string
      enum: [today, upcoming, past, inside]

    VisitorInput:
      type: object
      required: [id, name, siteId, windowStart, windowEnd]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 100 }
        phone: { type: string, maxLength: 40 }
        company: { type: string, maxLength: 100 }
        purpose: { type: string, maxLength: 200 }
        hostId:
          type: string
          format: uuid
          description: Defaults to the caller.
        siteId: { type: string, format: uuid }
        windowStart: { type: string, format: date-time }
        windowEnd: { type: string, format: date-time }
        photoId: { type: string, format: uuid }
        approve:
          type: boolean
          description: Approves the visit at once. Only its host may.

    VisitorDecisionInput:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/Decision' }
        comment: { type: string, maxLength: 500, description: Required for a rejection. }

    Visitor:
      type: object
      required:
        - id
        - orgId
        - name
        - phone
        - company
        - purpose
        - hostId
        - hostName
        - siteId
        - siteName
        - creatorId
        - creatorName
        - photoUrl
        - windowStart
        - windowEnd
        - status
        - walkIn
        - overstay
        - canDecide
        - canCancel
        - canCheckIn
        - canCheckOut
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        company: { type: string }
        purpose: { type: string }
        hostId: { type: string, format: uuid }
        hostName: { type: string }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        creatorId: { type: string, format: uuid }
        creatorName: { type: string }
        photoUrl: { type: string, nullable: true, description: Needs the bearer token. }
        windowStart: { type: string, format: date-time }
        windowEnd: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/VisitorStatus' }
        passCode:
          type: string
          description: Set on approval. The pass's QR code holds the same text.
          example: K7MD-4QXP
        passUrl:
          type: string
          description: The public pass page. Present from approval until the window ends.
        inAt: { type: string, format: date-time, description: The latest check-in. }
        outAt: { type: string, format: date-time }
        walkIn:
          type: boolean
          description: A guard registered the visit for someone else, to start at once.
        overstay:
          type: boolean
          description: The visitor is, or was, inside after the window ended.
        approval: { $ref: '#/components/schemas/ApprovalProgress' }
        scanOutcome: { $ref: '#/components/schemas/VisitorScanOutcome' }
        canDecide: { type: boolean }
        canCancel: { type: boolean }
        canCheckIn: { type: boolean }
        canCheckOut: { type: boolean }

    VisitorPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Visitor' } }
        nextCursor: { type: string }
