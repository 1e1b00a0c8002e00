openapi: 3.0.3
info:
  title: Lakmus API
  version: 1.0.0
  description: |
    JSON is camelCase and times are RFC 3339 UTC. Lengths count Unicode code points after trimming.
    Every error is a `Problem`. Public reads are `no-cache` with an ETag; all else is `no-store`.
    Operations tagged `raw` write their own response, so no Go handler is generated for them.
tags:
  - name: public
  - name: staff
  - name: raw
paths:
  /categories:
    get:
      operationId: listCategories
      tags: [public]
      responses:
        "200":
          description: The categories in display order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CategoryList" }
        default: { $ref: "#/components/responses/Problem" }
  /verdicts:
    get:
      operationId: listVerdicts
      tags: [public]
      description: |
        Published, unretracted verdicts by `(publishedAt, id)` descending, or by relevance with `q`.
        `page` reaches the first 10,000 verdicts; `cursor` has no such limit and wins over `page`.
      parameters:
        - { name: category, in: query, schema: { type: string } }
        - name: q
          in: query
          description: Words to search for, or a link, which is looked up by its URL key.
          schema: { type: string, maxLength: 2048 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 50, default: 20 }
        - name: page
          in: query
          schema: { type: integer, minimum: 1, default: 1 }
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of verdicts.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/VerdictPage" }
        default: { $ref: "#/components/responses/Problem" }
  /verdicts/{id}:
    get:
      operationId: getVerdict
      tags: [public]
      description: A draft, an unknown id and a malformed id are all `not_found`.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The published or retracted verdict.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Verdict" }
        default: { $ref: "#/components/responses/Problem" }
  /verdicts/matches:
    post:
      operationId: matchVerdicts
      tags: [public]
      description: Finds verdicts on a link or a text. The request is neither stored nor logged.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MatchRequest" }
      responses:
        "200":
          description: URL matches, then text matches, best first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MatchList" }
        default: { $ref: "#/components/responses/Problem" }
  /uploads:
    post:
      operationId: createUpload
      tags: [public]
      description: The image is stored upright and without EXIF. Attach it within 24 hours.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
                  description: A JPEG of at most 1,500,000 bytes and 2,000 px on its long edge.
      responses:
        "201":
          description: The stored image.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Upload" }
        default: { $ref: "#/components/responses/Problem" }
  /reports:
    post:
      operationId: createReport
      tags: [public]
      description: |
        Repeating an `id` from the same device returns the first result; from another device it is
        `report_id_conflict`. A device can send 10 reports in any 24 hours (`daily_limit_reached`).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Submission" }
      responses:
        "200":
          description: The report had already arrived.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Receipt" }
        "201":
          description: The report is stored.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Receipt" }
        default: { $ref: "#/components/responses/Problem" }
  /reports/status:
    get:
      operationId: listReportStatuses
      tags: [public]
      parameters:
        - name: ids
          in: query
          required: true
          description: Up to 50 comma-separated report ids. Unknown ids are left out.
          schema: { type: string }
      responses:
        "200":
          description: The status of each known report.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ReportProgressList" }
        default: { $ref: "#/components/responses/Problem" }
  /media/{storageKey}:
    get:
      operationId: getMedia
      tags: [raw]
      description: Staff responses give this path with its signature.
      parameters:
        - { name: storageKey, in: path, required: true, schema: { type: string } }
        - { name: expires, in: query, required: true, schema: { type: string } }
        - { name: signature, in: query, required: true, schema: { type: string } }
      responses:
        "200":
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Problem" }
  /healthz:
    get:
      operationId: checkHealth
      tags: [public]
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Problem" }
  /readyz:
    get:
      operationId: checkReadiness
      tags: [public]
      responses:
        "200":
          description: The database answers.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/session:
    post:
      operationId: createSession
      tags: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Credentials" }
      responses:
        "200":
          description: The bearer token and its user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Problem" }
    get:
      operationId: getSessionUser
      tags: [staff]
      security: [{ staffToken: [] }]
      responses:
        "200":
          description: The caller, with the current role.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StaffProfile" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deleteSession
      tags: [staff]
      security: [{ staffToken: [] }]
      responses:
        "204":
          description: The token is revoked.
        default: { $ref: "#/components/responses/Problem" }
  /staff/password:
    put:
      operationId: changePassword
      tags: [staff]
      security: [{ staffToken: [] }]
      description: |
        Revokes the caller's other tokens. A wrong `currentPassword` is `validation_failed` with the
        field code `incorrect_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordChange" }
      responses:
        "204":
          description: The password is changed.
        default: { $ref: "#/components/responses/Problem" }
  /staff/events:
    get:
      operationId: streamEvents
      tags: [raw]
      description: |
        A WebSocket. The client's first message is `{"token": "..."}`. The server sends a
        `QueueEvent` once it accepts the token and after each burst of changes; the client then
        refetches. Close code 4401 means that the token is invalid, expired or revoked.
      responses:
        "101":
          description: The connection is upgraded.
        default: { $ref: "#/components/responses/Problem" }
  /staff/queue:
    get:
      operationId: listQueue
      tags: [staff]
      security: [{ staffToken: [] }]
      description: |
        Open reports with one URL key and one assignee form one row, shown as its oldest report,
        most reported first and then oldest first. Closed reports are listed singly, last closed first.
      parameters:
        - name: status
          in: query
          description: Defaults to `received`.
          schema: { $ref: "#/components/schemas/ReportStatus" }
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Up to 30 rows.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/QueuePage" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/reports/{id}:
    get:
      operationId: getStaffReport
      tags: [staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The report.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StaffReport" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/reports/{id}/duplicates:
    get:
      operationId: listDuplicates
      tags: [staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 500, default: 100 }
      responses:
        "200":
          description: The other open reports of the same publication, oldest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DuplicatePage" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/reports/{id}/suggestions:
    get:
      operationId: listSuggestions
      tags: [staff]
      security: [{ staffToken: [] }]
      description: |
        A `url` match is a verdict whose checked URL, or one of whose reports, is this publication.
        A `text` match resembles the question and description.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: Up to five verdicts that may answer the report.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MatchList" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/reports/{id}/assign:
    post:
      operationId: assignReport
      tags: [staff]
      security: [{ staffToken: [] }]
      description: Another person's report is `already_assigned`, whatever the caller's role.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Selection" }
      responses:
        "200":
          description: The reports are in review by the caller.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ActionResult" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/reports/{id}/release:
    post:
      operationId: releaseReport
      tags: [staff]
      security: [{ staffToken: [] }]
      description: An editor can release another person's report. A draft verdict stays.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Selection" }
      responses:
        "200":
          description: The reports are back in the queue.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ActionResult" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/reports/{id}/reject:
    post:
      operationId: rejectReport
      tags: [staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Rejection" }
      responses:
        "200":
          description: The reports are rejected, and the mail with the reason is due.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ActionResult" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/reports/{id}/verdict:
    post:
      operationId: saveVerdict
      tags: [staff]
      security: [{ staffToken: [] }]
      description: |
        Saves the report's draft verdict, which may be incomplete, or publishes it. Once a draft
        exists, `version` must equal its version (`stale_version`). Saving changes no other report.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/VerdictSubmission" }
      responses:
        "200":
          description: The verdict is saved or published.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedVerdict" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/reports/{id}/link:
    post:
      operationId: linkReport
      tags: [staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/VerdictLink" }
      responses:
        "200":
          description: The reports are verified by the existing verdict.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ActionResult" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/verdicts/{id}:
    get:
      operationId: getStaffVerdict
      tags: [staff]
      security: [{ staffToken: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The published or retracted verdict, with its earlier versions.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StaffVerdict" }
        default: { $ref: "#/components/responses/Problem" }
    put:
      operationId: correctVerdict
      tags: [staff]
      security: [{ staffToken: [] }]
      description: For the verdict's author or an editor.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/VerdictCorrection" }
      responses:
        "200":
          description: The correction is public.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedVerdict" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/verdicts/{id}/retract:
    post:
      operationId: retractVerdict
      tags: [staff]
      security: [{ staffToken: [] }]
      description: For editors.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RetractionRequest" }
      responses:
        "200":
          description: The verdict is retracted.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedVerdict" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/users:
    get:
      operationId: listUsers
      tags: [staff]
      security: [{ staffToken: [] }]
      description: For editors.
      responses:
        "200":
          description: The whole team, by display name.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StaffUserList" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: createUser
      tags: [staff]
      security: [{ staffToken: [] }]
      description: For editors. An address in use is `email_taken`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewStaffUser" }
      responses:
        "201":
          description: The new member.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StaffUser" }
        default: { $ref: "#/components/responses/Problem" }
  /staff/users/{id}:
    patch:
      operationId: updateUser
      tags: [staff]
      security: [{ staffToken: [] }]
      description: |
        For editors. A new password revokes the member's tokens. Deactivation does too, and returns
        their reports to the queue. The last active editor stays one (`last_editor`).
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/StaffUserChange" }
      responses:
        "200":
          description: The changed member.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StaffUser" }
        default: { $ref: "#/components/responses/Problem" }
components:
  securitySchemes:
    staffToken: { type: http, scheme: bearer }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }
  schemas:
    Problem:
      type: object
      required: [status, code, detail]
      properties:
        status: { type: integer }
        code: { $ref: "#/components/schemas/ErrorCode" }
        detail: { type: string, description: For developers; the app translates `code`. }
        errors: { type: array, items: { $ref: "#/components/schemas/FieldError" } }
        assignee:
          description: Who holds the report, with `already_assigned`.
          allOf: [{ $ref: "#/components/schemas/StaffProfile" }]
    ErrorCode:
      x-go-type: model.ErrorCode
      type: string
      enum:
        - malformed_request # 400
        - unauthorized # 401
        - invalid_credentials # 401
        - forbidden # 403
        - not_found # 404
        - method_not_allowed # 405
        - report_id_conflict # 409
        - already_assigned # 409
        - report_closed # 409
        - stale_version # 409
        - verdict_retracted # 409
        - email_taken # 409
        - last_editor # 409
        - too_large # 413
        - not_jpeg # 415
        - validation_failed # 422
        - upload_expired # 422
        - daily_limit_reached # 429
        - rate_limited # 429
        - internal_error # 500
        - unavailable # 503
    FieldError:
      x-go-type: model.FieldError
      type: object
      required: [field, code]
      properties:
        field: { type: string, example: "sources[0].url" }
        code:
          type: string
          enum:
            - required
            - too_short
            - too_long
            - too_many
            - invalid_url
            - invalid_email
            - invalid_characters
            - invalid_value
            - incorrect_password
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }
    Category:
      x-go-type: model.Category
      type: object
      required: [id, nameEn, namePl, sort]
      properties:
        id: { type: string }
        nameEn: { type: string }
        namePl: { type: string }
        sort: { type: integer }
    CategoryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Category" } }
        nextCursor: { type: string, nullable: true }
    Rating:
      x-go-type: model.Rating
      type: string
      enum: ["true", mostly_true, misleading, "false", unverifiable]
    Source:
      x-go-type: model.Source
      type: object
      required: [title, url]
      properties:
        title: { type: string, maxLength: 300, description: A blank title becomes the URL's host. }
        url: { type: string, maxLength: 2048 }
    Publisher:
      x-go-type: model.Publisher
      type: object
      required: [name, url]
      properties:
        name: { type: string }
        url: { type: string }
    Correction:
      x-go-type: model.Correction
      type: object
      required: [note, createdAt]
      properties:
        note: { type: string }
        createdAt: { type: string, format: date-time }
    Retraction:
      x-go-type: model.Retraction
      type: object
      required: [reason, createdAt]
      properties:
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    Author:
      type: object
      required: [displayName, role]
      properties:
        displayName: { type: string }
        role: { $ref: "#/components/schemas/Role" }
    VerdictCard:
      x-go-type: model.VerdictCard
      type: object
      required: [id, claimTitle, value, categoryId, publishedAt, reportCount]
      properties:
        id: { type: string, format: uuid }
        claimTitle: { type: string }
        value: { $ref: "#/components/schemas/Rating" }
        categoryId: { type: string }
        publishedAt: { type: string, format: date-time }
        reportCount: { type: integer }
        publisherName: { type: string, description: Present on another publisher's verdict. }
    VerdictPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/VerdictCard" } }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer, description: Present with `q`. }
    Verdict:
      type: object
      description: Text that a verdict lacks is an empty string.
      required:
        - id
        - claimTitle
        - value
        - categoryId
        - publishedAt
        - reportCount
        - checkedUrl
        - question
        - body
        - sources
        - author
        - publisher
        - reviewTitle
        - corrections
        - retraction
        - shareUrl
      properties:
        id: { type: string, format: uuid }
        claimTitle: { type: string }
        value:
          description: Null once the verdict is retracted.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Rating" }]
        categoryId: { type: string }
        publishedAt: { type: string, format: date-time }
        reportCount: { type: integer }
        checkedUrl: { type: string }
        question: { type: string }
        body: { type: string, description: Plain text; line breaks separate paragraphs. }
        sources: { type: array, items: { $ref: "#/components/schemas/Source" } }
        author:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Author" }]
        publisher:
          description: Set on an imported verdict that is not this team's work.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Publisher" }]
        reviewTitle:
          type: string
          description: The headline of an imported review. It may state the opposite of the claim.
        corrections: { type: array, items: { $ref: "#/components/schemas/Correction" } }
        retraction:
          description: When set, `body`, `sources`, `question` and `checkedUrl` are empty.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Retraction" }]
        shareUrl: { type: string }
    MatchRequest:
      type: object
      description: A `url` that is not a valid link matches nothing.
      properties:
        url: { type: string, maxLength: 2048 }
        text: { type: string, maxLength: 5000 }
        limit: { type: integer, minimum: 1, maximum: 10, default: 3 }
    Match:
      x-go-type: model.Match
      type: object
      required: [verdict, matchType, isStrongMatch]
      properties:
        verdict: { $ref: "#/components/schemas/VerdictCard" }
        matchType: { type: string, enum: [url, text] }
        isStrongMatch: { type: boolean }
    MatchList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Match" } }
        nextCursor: { type: string, nullable: true }
    Upload:
      type: object
      required: [storageKey, width, height]
      properties:
        storageKey: { type: string }
        width: { type: integer }
        height: { type: integer }
    Mark:
      x-go-type: model.Mark
      type: object
      description: A rectangle inside the image, in fractions of its width and height.
      required: [x, "y", w, h]
      properties:
        x: { type: number, minimum: 0, maximum: 1 }
        "y": { type: number, minimum: 0, maximum: 1 }
        w: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1 }
        h: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1 }
    Submission:
      x-go-type: model.Submission
      type: object
      required: [id, deviceId, url, question, email]
      properties:
        id: { type: string, format: uuid, description: Chosen at random by the app. }
        deviceId: { type: string, minLength: 1, maxLength: 100 }
        url: { type: string, maxLength: 2048, description: Without a scheme it is read as https. }
        question: { type: string, minLength: 10, maxLength: 300 }
        description: { type: string, maxLength: 2000 }
        email: { type: string, maxLength: 254 }
        locale: { type: string, enum: [en, pl], default: en }
        images:
          type: array
          maxItems: 5
          items:
            type: object
            required: [storageKey]
            properties:
              storageKey: { type: string }
              marks: { type: array, maxItems: 10, items: { $ref: "#/components/schemas/Mark" } }
    Receipt:
      type: object
      required: [id, refCode]
      properties:
        id: { type: string, format: uuid }
        refCode: { type: string, pattern: "^[2-9A-HJKMNP-Z]{8}$" }
    ReportStatus:
      x-go-type: model.ReportStatus
      type: string
      enum: [received, in_review, verified, rejected]
    ReportProgress:
      type: object
      required: [id, refCode, status, verdictId, rejectReason]
      properties:
        id: { type: string, format: uuid }
        refCode: { type: string }
        status: { $ref: "#/components/schemas/ReportStatus" }
        verdictId: { type: string, format: uuid, nullable: true }
        rejectReason: { type: string, nullable: true }
    ReportProgressList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ReportProgress" } }
        nextCursor: { type: string, nullable: true }
    Role:
      x-go-type: model.Role
      type: string
      enum: [expert, opinion_leader, editor]
    StaffProfile:
      x-go-type: model.StaffProfile
      type: object
      required: [id, displayName, role]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: "#/components/schemas/Role" }
    StaffUser:
      type: object
      description: Sign-in addresses are stored as digests, so they cannot be listed.
      required: [id, displayName, role, isActive]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        isActive: { type: boolean }
    StaffUserList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/StaffUser" } }
        nextCursor: { type: string, nullable: true }
    Password:
      type: string
      description: At least 10 characters and at most 72 bytes; never trimmed.
      minLength: 10
    NewStaffUser:
      x-go-type: model.NewStaffUser
      type: object
      required: [email, displayName, role, password]
      properties:
        email: { type: string, maxLength: 254 }
        displayName: { type: string, minLength: 1, maxLength: 100 }
        role: { $ref: "#/components/schemas/Role" }
        password: { $ref: "#/components/schemas/Password" }
    StaffUserChange:
      x-go-type: model.StaffUserChange
      type: object
      properties:
        role: { $ref: "#/components/schemas/Role" }
        isActive: { type: boolean }
        password: { $ref: "#/components/schemas/Password" }
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { $ref: "#/components/schemas/Password" }
    Session:
      type: object
      required: [token, expiresAt, user]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        user: { $ref: "#/components/schemas/StaffProfile" }
    QueueEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [queue_changed] }
    MarkedImage:
      type: object
      required: [url, width, height, marks]
      properties:
        url:
          type: string
          description: A signed, expiring path. Its part before the query identifies the image.
        width: { type: integer }
        height: { type: integer }
        marks: { type: array, items: { $ref: "#/components/schemas/Mark" } }
    QueueRow:
      type: object
      required:
        [id, refCode, question, urlHost, status, assignee, createdAt, updatedAt, reportCount, thumbnail]
      properties:
        id: { type: string, format: uuid }
        refCode: { type: string }
        question: { type: string }
        urlHost: { type: string }
        status: { $ref: "#/components/schemas/ReportStatus" }
        assignee:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/StaffProfile" }]
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        reportCount: { type: integer }
        thumbnail:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/MarkedImage" }]
    StatusCounts:
      type: object
      description: Counts of reports, not of rows.
      required: [received, in_review, verified, rejected]
      properties:
        received: { type: integer }
        in_review: { type: integer }
        verified: { type: integer }
        rejected: { type: integer }
    QueuePage:
      type: object
      required: [items, nextCursor, countsByStatus]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/QueueRow" } }
        nextCursor: { type: string, nullable: true }
        countsByStatus: { $ref: "#/components/schemas/StatusCounts" }
    StaffReport:
      type: object
      required:
        - id
        - refCode
        - url
        - urlHost
        - publicUrl
        - question
        - description
        - status
        - assignee
        - rejectReason
        - verdictId
        - createdAt
        - updatedAt
        - images
        - draftVerdict
        - duplicateCount
        - duplicateAssignees
      properties:
        id: { type: string, format: uuid }
        refCode: { type: string }
        url: { type: string }
        urlHost: { type: string }
        publicUrl: { type: string, description: "`url` without tracking parameters." }
        question: { type: string }
        description: { type: string }
        status: { $ref: "#/components/schemas/ReportStatus" }
        assignee:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/StaffProfile" }]
        rejectReason: { type: string, nullable: true }
        verdictId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        images: { type: array, items: { $ref: "#/components/schemas/MarkedImage" } }
        draftVerdict:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/VerdictVersion" }]
        duplicateCount:
          type: integer
          description: How many other open reports the same publication has.
        duplicateAssignees:
          description: Who has any of those in review.
          type: array
          items: { $ref: "#/components/schemas/StaffProfile" }
    Duplicate:
      type: object
      required: [id, refCode, url, question, description, status, assignee, createdAt]
      properties:
        id: { type: string, format: uuid }
        refCode: { type: string }
        url: { type: string }
        question: { type: string }
        description: { type: string }
        status: { $ref: "#/components/schemas/ReportStatus" }
        assignee:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/StaffProfile" }]
        createdAt: { type: string, format: date-time }
    DuplicatePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Duplicate" } }
        nextCursor: { type: string, nullable: true }
    DuplicateReportIds:
      x-go-type: model.ReportIDs
      type: array
      description: |
        Other reports that the action applies to. Any that is unknown, closed, assigned to a third
        person or about another publication is left alone and returned in `skippedReportIds`.
      maxItems: 5000
      items: { type: string, format: uuid }
    Selection:
      type: object
      properties:
        duplicateReportIds: { $ref: "#/components/schemas/DuplicateReportIds" }
    Rejection:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 1000 }
        duplicateReportIds: { $ref: "#/components/schemas/DuplicateReportIds" }
    VerdictLink:
      type: object
      required: [verdictId]
      properties:
        verdictId: { type: string, format: uuid, x-go-type: string }
        duplicateReportIds: { $ref: "#/components/schemas/DuplicateReportIds" }
    ActionResult:
      type: object
      required: [id, status, reportCount, skippedReportIds]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: "#/components/schemas/ReportStatus" }
        reportCount: { type: integer, description: How many reports the action applied to. }
        skippedReportIds: { type: array, items: { type: string, format: uuid } }
    VerdictInput:
      x-go-type: model.VerdictInput
      type: object
      description: |
        Publishing needs `claimTitle`, `value`, `categoryId`, `body` and a source. An absent
        `question` or `checkedUrl` keeps its value, at first the report's; an empty one clears it.
      properties:
        claimTitle: { type: string, maxLength: 1000 }
        value:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Rating" }]
        categoryId: { type: string, nullable: true }
        body: { type: string, maxLength: 20000 }
        sources: { type: array, maxItems: 30, items: { $ref: "#/components/schemas/Source" } }
        question: { type: string, maxLength: 300 }
        checkedUrl: { type: string, maxLength: 2048 }
    VerdictSubmission:
      x-go-type: model.VerdictSubmission
      allOf:
        - $ref: "#/components/schemas/VerdictInput"
        - type: object
          properties:
            publish: { type: boolean, default: false }
            version: { type: integer }
            duplicateReportIds: { $ref: "#/components/schemas/DuplicateReportIds" }
    VerdictCorrection:
      x-go-type: model.VerdictCorrection
      allOf:
        - $ref: "#/components/schemas/VerdictInput"
        - type: object
          required: [version, correctionNote]
          properties:
            version: { type: integer }
            correctionNote: { type: string, minLength: 1, maxLength: 1000 }
    RetractionRequest:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 1000 }
    SavedVerdict:
      type: object
      required: [id, state, version, reportCount, skippedReportIds]
      properties:
        id: { type: string, format: uuid }
        state: { type: string, enum: [draft, published] }
        version: { type: integer }
        reportCount: { type: integer, description: How many reports the verdict answers. }
        skippedReportIds: { type: array, items: { type: string, format: uuid } }
    VerdictVersion:
      type: object
      description: A verdict's editable fields at one version. A draft may lack any of them.
      required:
        [id, version, claimTitle, value, categoryId, body, sources, question, checkedUrl, updatedAt]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        claimTitle: { type: string }
        value:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Rating" }]
        categoryId: { type: string, nullable: true }
        body: { type: string }
        sources: { type: array, items: { $ref: "#/components/schemas/Source" } }
        question: { type: string }
        checkedUrl: { type: string }
        updatedAt: { type: string, format: date-time }
    StaffVerdict:
      type: object
      required: [current, earlierVersions, author, publisher, corrections, retraction, canCorrect]
      properties:
        current: { $ref: "#/components/schemas/VerdictVersion" }
        earlierVersions:
          description: Newest first.
          type: array
          items: { $ref: "#/components/schemas/VerdictVersion" }
        author:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/StaffProfile" }]
        publisher:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Publisher" }]
        corrections: { type: array, items: { $ref: "#/components/schemas/Correction" } }
        retraction:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Retraction" }]
        canCorrect: { type: boolean, description: Whether the caller may correct it. }
