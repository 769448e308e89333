openapi: 3.0.3
info:
  title: Throughline API
  version: 1.0.0
  description: |
    Accounts, media, reviews and backup for the Throughline app.

    Errors are `application/problem+json` with a stable `code`. String lengths
    count Unicode code points. Media URLs are signed and expire, so cache media
    by ID.

    A synced record (video, annotation, video analysis, saved image, shot
    session, monitor settings) is written with `mutationId` and `updatedAt`. The
    write is applied unless its `mutationId` has been seen or the stored
    `updatedAt` is later, and the response is always the stored record. A
    deletion is final: a later write to that ID fails with 410 `record_deleted`.
security:
  - bearerAuth: []
paths:
  /auth/code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Send a sign-in code by email
      description: >-
        The response is the same whether or not an account exists. A new code
        replaces the previous one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeRequest'}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchange a code for tokens
      description: >-
        Creates the account on first use, with a null `role`. A wrong, expired,
        used or exhausted code fails with 400 `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeVerification'}
      responses:
        '200':
          description: The tokens and the profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignIn'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Rotate the tokens
      description: >-
        A refresh token can be repeated until its successor is used. Any older
        token revokes the session. Rejection is 401 `invalid_refresh_token`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshRequest'}
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Tokens'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshRequest'}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
  /me:
    get:
      operationId: getProfile
      tags: [profile]
      summary: Get the profile
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateProfile
      tags: [profile]
      summary: Change profile fields
      description: >-
        Absent fields are unchanged. `role` is set once, together with
        `nickname`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileUpdate'}
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteAccount
      tags: [profile]
      summary: Delete the account, its records and its files
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
  /me/avatar:
    put:
      operationId: setAvatar
      tags: [profile]
      summary: Set the avatar from an image upload
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AvatarUpdate'}
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteAvatar
      tags: [profile]
      summary: Remove the avatar
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Problem'}
  /me/videos:
    get:
      operationId: listOwnVideos
      tags: [videos]
      summary: List backed-up videos, newest first
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VideoPage'}
        default: {$ref: '#/components/responses/Problem'}
  /me/videos/{id}:
    get:
      operationId: getOwnVideo
      tags: [videos]
      summary: Get a backed-up video with fresh URLs
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The video.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Video'}
        default: {$ref: '#/components/responses/Problem'}
  /changes:
    get:
      operationId: listChanges
      tags: [sync]
      summary: List synced records changed since a cursor
      description: >-
        Each record appears once, in its current state. Repeat with the returned
        `cursor` while `hasMore` is true.
      parameters:
        - name: cursor
          in: query
          description: Absent or 0 returns everything.
          schema: {type: integer, format: int64, minimum: 0}
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Changes'}
        default: {$ref: '#/components/responses/Problem'}
  /videos:
    get:
      operationId: listLibraryVideos
      tags: [videos]
      summary: List the library, newest first
      security: []
      parameters:
        - name: category
          in: query
          schema: {$ref: '#/components/schemas/Category'}
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LibraryVideoPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createVideo
      tags: [videos]
      summary: Register an uploaded video
      description: >-
        Duration, size and frame rate are read from the file. If the video
        exists, only its metadata is written and the upload IDs are ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VideoCreation'}
      responses:
        '200':
          description: The stored video.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Video'}
        default: {$ref: '#/components/responses/Problem'}
  /videos/{id}:
    get:
      operationId: getLibraryVideo
      tags: [videos]
      summary: Get a library video with fresh URLs
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The video.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LibraryVideo'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateVideo
      tags: [videos]
      summary: Write the metadata of a backed-up video
      description: >-
        Publishes or withdraws it through `isPublic`. Only a coach can publish,
        and not in `proSwings`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VideoUpdate'}
      responses:
        '200':
          description: The stored video.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Video'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteVideo
      tags: [videos]
      summary: Delete a video, backed up or not
      description: >-
        Also deletes its annotations and analysis, and withdraws its reviews
        from coach pages. Fails with 409 `video_has_pending_review`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
  /video-analyses/{id}:
    put:
      operationId: putVideoAnalysis
      tags: [sync]
      summary: Write the analysis document of a video
      description: >-
        `id` is the video's ID. The video need not be backed up.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VideoAnalysisUpdate'}
      responses:
        '200':
          description: The stored analysis.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VideoAnalysis'}
        default: {$ref: '#/components/responses/Problem'}
  /annotations:
    get:
      operationId: listAnnotations
      tags: [sync]
      summary: List own annotations of a video, by frame
      parameters:
        - name: videoId
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Uuid'}
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AnnotationPage'}
        default: {$ref: '#/components/responses/Problem'}
  /annotations/{id}:
    put:
      operationId: putAnnotation
      tags: [sync]
      summary: Write an annotation
      description: >-
        Only its author can read it. The video need not be backed up.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AnnotationUpdate'}
      responses:
        '200':
          description: The stored annotation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Annotation'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteAnnotation
      tags: [sync]
      summary: Delete an annotation
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
  /saved-images:
    get:
      operationId: listSavedImages
      tags: [sync]
      summary: List saved images, newest first
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedImagePage'}
        default: {$ref: '#/components/responses/Problem'}
  /saved-images/{id}:
    get:
      operationId: getSavedImage
      tags: [sync]
      summary: Get a saved image with a fresh URL
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The image.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedImage'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: putSavedImage
      tags: [sync]
      summary: Write a saved image
      description: >-
        If the image exists, `uploadId` is ignored.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SavedImageUpdate'}
      responses:
        '200':
          description: The stored image.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedImage'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteSavedImage
      tags: [sync]
      summary: Delete a saved image and its file
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
  /shot-sessions:
    get:
      operationId: listShotSessions
      tags: [shots]
      summary: List shot sessions, newest first
      parameters:
        - name: from
          in: query
          description: Inclusive lower bound of `startedAt`.
          schema: {$ref: '#/components/schemas/Timestamp'}
        - name: to
          in: query
          description: Exclusive upper bound of `startedAt`.
          schema: {$ref: '#/components/schemas/Timestamp'}
        - name: club
          in: query
          description: Only sessions that have a shot with this club.
          schema: {$ref: '#/components/schemas/Club'}
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShotSessionPage'}
        default: {$ref: '#/components/responses/Problem'}
  /shot-sessions/{id}:
    put:
      operationId: putShotSession
      tags: [shots]
      summary: Write a shot session with all its shots
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShotSessionUpdate'}
      responses:
        '200':
          description: The stored session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShotSession'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteShotSession
      tags: [shots]
      summary: Delete a shot session and its shots
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
  /monitor-settings:
    get:
      operationId: getMonitorSettings
      tags: [shots]
      summary: Get the launch monitor settings
      description: >-
        Fails with 404 until they have been written.
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MonitorSettings'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: putMonitorSettings
      tags: [shots]
      summary: Write the launch monitor settings
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MonitorSettingsUpdate'}
      responses:
        '200':
          description: The stored settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MonitorSettings'}
        default: {$ref: '#/components/responses/Problem'}
  /reviews:
    get:
      operationId: listReviews
      tags: [reviews]
      summary: List own reviews, newest first
      description: >-
        A learner gets those submitted, a coach those received. `counts` follows
        every filter except `state`.
      parameters:
        - name: state
          in: query
          schema: {$ref: '#/components/schemas/ReviewState'}
        - name: learnerId
          in: query
          schema: {$ref: '#/components/schemas/Uuid'}
        - name: videoId
          in: query
          schema: {$ref: '#/components/schemas/Uuid'}
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: submitReview
      tags: [reviews]
      summary: Submit a video for review
      description: >-
        Needs no backed-up video. The rendition is at most 60 s long and 1080
        pixels on its shorter side. Repeating an `id` returns that review.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReviewSubmission'}
      responses:
        '200':
          description: The review.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Problem'}
  /reviews/{id}:
    get:
      operationId: getReview
      tags: [reviews]
      summary: Get a review with fresh URLs
      description: >-
        Readable by its learner and its coach, and by anyone while it is on the
        coach page (without `note`). After a cancellation the coach gets no
        media, drawings, analysis or shot.
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The review.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateReview
      tags: [reviews]
      summary: Allow or withdraw showing on the coach page
      description: >-
        For the learner only.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReviewUpdate'}
      responses:
        '200':
          description: The review.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Problem'}
  /reviews/{id}/cancel:
    post:
      operationId: cancelReview
      tags: [reviews]
      summary: Cancel (learner) or decline (coach) a pending review
      description: >-
        A cancelled review is returned unchanged. A reviewed one fails with 409
        `review_closed`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The review.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Problem'}
  /reviews/{id}/complete:
    post:
      operationId: completeReview
      tags: [reviews]
      summary: Mark a pending review as reviewed
      description: >-
        For the coach only. Needs a comment, an audio upload or an annotation.
        Repeating a `mutationId` returns the review; otherwise a closed review
        fails with 409 `review_closed`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReviewCompletion'}
      responses:
        '200':
          description: The review.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Problem'}
  /coaches:
    get:
      operationId: searchCoaches
      tags: [coaching]
      summary: Search public coaches by nickname
      security: []
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CoachSearchPage'}
        default: {$ref: '#/components/responses/Problem'}
  /coaches/{id}:
    get:
      operationId: getCoachPage
      tags: [coaching]
      summary: Get a coach page with one page of its videos
      description: >-
        The page of a coach without a public profile is visible to that coach
        and to linked learners only.
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: The coach page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CoachPage'}
        default: {$ref: '#/components/responses/Problem'}
  /coach-links:
    get:
      operationId: listCoachLinks
      tags: [coaching]
      summary: List requested and active links, requests first
      parameters:
        - name: state
          in: query
          schema: {$ref: '#/components/schemas/CoachLinkState'}
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CoachLinkPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createCoachLink
      tags: [coaching]
      summary: Request a coach, or add a student
      description: >-
        A learner sends `coachId` and the link is `requested`. A coach sends
        `learnerCode` and the link is `active`. Each pair has one link, so a
        repeat returns it.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CoachLinkCreation'}
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CoachLink'}
        default: {$ref: '#/components/responses/Problem'}
  /coach-links/{id}:
    patch:
      operationId: updateCoachLink
      tags: [coaching]
      summary: Accept, decline or remove a link
      description: >-
        The coach accepts a request with `active`. Either side sets `removed`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CoachLinkUpdate'}
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CoachLink'}
        default: {$ref: '#/components/responses/Problem'}
  /reports:
    post:
      operationId: createReport
      tags: [videos]
      summary: Report a library video or a public review
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportCreation'}
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
  /uploads:
    post:
      operationId: createUpload
      tags: [transport]
      summary: Create a tus 1.0 upload
      description: >-
        The last path segment of `Location` is the upload ID. An upload is
        attached to one record, and expires if unattached for 24 hours. Accepted
        content is MP4 or QuickTime video, JPEG or PNG images, and MP4, WebM,
        Ogg or WAV audio.
      parameters:
        - $ref: '#/components/parameters/TusResumable'
        - name: Upload-Length
          in: header
          required: true
          schema: {type: integer, format: int64, minimum: 1}
      responses:
        '201':
          description: Created.
          headers:
            Location: {schema: {type: string}}
        default: {$ref: '#/components/responses/Problem'}
  /uploads/{uploadId}:
    head:
      operationId: getUploadOffset
      tags: [transport]
      summary: Get the offset of an upload
      parameters:
        - $ref: '#/components/parameters/UploadId'
        - $ref: '#/components/parameters/TusResumable'
      responses:
        '200':
          description: The upload's progress.
          headers:
            Upload-Offset: {schema: {type: integer, format: int64}}
            Upload-Length: {schema: {type: integer, format: int64}}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: appendUpload
      tags: [transport]
      summary: Append bytes to an upload
      description: >-
        Fails with 409 `upload_offset_mismatch`, or with 404 `upload_not_found`
        for an unknown or expired upload.
      parameters:
        - $ref: '#/components/parameters/UploadId'
        - $ref: '#/components/parameters/TusResumable'
        - name: Upload-Offset
          in: header
          required: true
          schema: {type: integer, format: int64, minimum: 0}
      requestBody:
        content:
          application/offset+octet-stream:
            schema: {type: string, format: binary}
      responses:
        '204':
          description: Stored.
          headers:
            Upload-Offset: {schema: {type: integer, format: int64}}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteUpload
      tags: [transport]
      summary: Discard an unattached upload
      parameters:
        - $ref: '#/components/parameters/UploadId'
        - $ref: '#/components/parameters/TusResumable'
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
  /media/{id}:
    get:
      operationId: getMedia
      tags: [transport]
      summary: Download a file through a signed URL
      description: >-
        Supports `Range`. Fails with 403 `invalid_signature` once the URL has
        expired.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: expires
          in: query
          required: true
          schema: {type: integer, format: int64}
        - name: signature
          in: query
          required: true
          schema: {type: string}
      responses:
        '200':
          description: The file.
          content:
            '*/*': {}
        '206':
          description: The requested range.
          content:
            '*/*': {}
        default: {$ref: '#/components/responses/Problem'}
  /ws:
    get:
      operationId: openEventSocket
      tags: [transport]
      summary: Open the event WebSocket
      description: >-
        Each text message is an `Event`. The server closes with code 4401 when
        the access token expires. Refetch lists after every reconnect.
      security: []
      parameters:
        - name: token
          in: query
          required: true
          description: An access token.
          schema: {type: string}
      responses:
        '101':
          description: The socket is open.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Problem'}
  /healthz:
    get:
      operationId: checkLiveness
      tags: [operations]
      summary: Liveness probe
      security: []
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
  /readyz:
    get:
      operationId: checkReadiness
      tags: [operations]
      summary: Readiness probe
      description: >-
        Fails with 503 while PostgreSQL is unreachable.
      security: []
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Problem'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Uuid'}
    UploadId:
      name: uploadId
      in: path
      required: true
      schema: {$ref: '#/components/schemas/UploadId'}
    TusResumable:
      name: Tus-Resumable
      in: header
      description: Always `1.0.0`.
      schema: {type: string}
    Page:
      name: page
      in: query
      description: Counts from 1.
      schema: {type: integer, minimum: 1, maximum: 500}
    SearchQuery:
      name: query
      in: query
      description: Each word must begin a word of the title or nickname.
      schema: {type: string, maxLength: 60}
  responses:
    Problem:
      description: The request failed. 429 and 503 carry `Retry-After`.
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
  schemas:
    Uuid:
      type: string
      format: uuid
    Timestamp:
      type: string
      format: date-time
    UploadId:
      type: string
      description: The last path segment of the upload's URL. Opaque.
      minLength: 1
      maxLength: 1024
    NextPage:
      type: integer
      nullable: true
      description: Null on the last page.
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - body_too_large
        - not_found
        - method_not_allowed
        - unauthorized
        - invalid_code
        - invalid_refresh_token
        - invalid_signature
        - rate_limited
        - mail_unavailable
        - service_unavailable
        - internal_error
        - role_already_set
        - coach_role_required
        - learner_role_required
        - record_deleted
        - record_limit_reached
        - id_conflict
        - upload_not_found
        - upload_incomplete
        - upload_in_use
        - upload_offset_mismatch
        - upload_too_large
        - storage_limit_reached
        - unsupported_media
        - truncated_media
        - video_too_long
        - video_resolution_too_high
        - not_video_owner
        - video_has_pending_review
        - publishing_blocked
        - category_reserved
        - coach_not_available
        - pending_review_limit_reached
        - review_closed
        - review_feedback_required
        - learner_code_not_found
        - invalid_link_transition
    Problem:
      type: object
      required: [status, code, title, detail]
      properties:
        status: {type: integer}
        code: {$ref: '#/components/schemas/ProblemCode'}
        title: {type: string}
        detail:
          description: For developers and logs. The app shows its own text for `code`.
          type: string
    CodeRequest:
      type: object
      required: [email]
      properties:
        email:
          description: Case and outer spaces are ignored.
          type: string
          maxLength: 254
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email:
          description: Case and outer spaces are ignored.
          type: string
          maxLength: 254
        code: {type: string, pattern: '^[0-9]{6}$'}
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: {type: string, maxLength: 512}
    Tokens:
      type: object
      required: [accessToken, refreshToken, expiresInSeconds]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
        expiresInSeconds:
          description: Lifetime of `accessToken`.
          type: integer
    SignIn:
      type: object
      required: [accessToken, refreshToken, expiresInSeconds, user]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
        expiresInSeconds:
          description: Lifetime of `accessToken`.
          type: integer
        user: {$ref: '#/components/schemas/Profile'}
    Role:
      type: string
      enum: [learner, coach]
    Gender:
      type: string
      enum: [m, f, unset]
    Profile:
      type: object
      required:
        [
          id,
          email,
          role,
          nickname,
          gender,
          yearsPlaying,
          yearsCoaching,
          bio,
          avatarUrl,
          learnerCode,
          isPublicProfile,
          storageUsedBytes,
          storageLimitBytes,
          createdAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        email: {type: string}
        role:
          description: Null until the user has chosen one.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Role'}]
        nickname:
          description: Empty until `role` is set.
          type: string
        gender: {$ref: '#/components/schemas/Gender'}
        yearsPlaying: {type: integer}
        yearsCoaching:
          description: Null except for coaches.
          type: integer
          nullable: true
        bio: {type: string}
        avatarUrl: {type: string, nullable: true}
        learnerCode:
          description: Eight characters, such as `K7QM2XPD`. Null except for learners.
          type: string
          nullable: true
        isPublicProfile: {type: boolean}
        storageUsedBytes: {type: integer, format: int64}
        storageLimitBytes: {type: integer, format: int64}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    ProfileUpdate:
      type: object
      properties:
        role: {$ref: '#/components/schemas/Role'}
        nickname: {type: string, minLength: 1, maxLength: 20}
        gender: {$ref: '#/components/schemas/Gender'}
        yearsPlaying: {type: integer, minimum: 0, maximum: 80}
        yearsCoaching:
          description: Ignored except for coaches.
          type: integer
          minimum: 0
          maximum: 80
          nullable: true
        bio: {type: string, maxLength: 300}
        isPublicProfile:
          description: Ignored except for coaches.
          type: boolean
    AvatarUpdate:
      type: object
      required: [uploadId]
      properties:
        uploadId: {$ref: '#/components/schemas/UploadId'}
    UserSummary:
      type: object
      required:
        [id, nickname, avatarUrl, yearsPlaying, yearsCoaching, isPublicProfile]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        nickname: {type: string}
        avatarUrl: {type: string, nullable: true}
        yearsPlaying: {type: integer}
        yearsCoaching: {type: integer, nullable: true}
        isPublicProfile: {type: boolean}
    Revision:
      type: integer
      format: int64
      description: Increases with each change in the account. Of two copies of a record, the higher is newer.
    Category:
      type: string
      enum:
        [
          swing,
          putting,
          weightShift,
          spineTurn,
          equipment,
          practiceTips,
          proSwings,
        ]
    VideoSource:
      type: string
      enum: [phone, camera, library, clip]
    FrameIndex:
      type: integer
      minimum: 0
      maximum: 100000000
    TimestampMs:
      type: number
      format: double
      minimum: 0
    Title:
      type: string
      maxLength: 60
    ShotClip:
      type: object
      required: [startMs, endMs, detectedAt]
      properties:
        startMs: {$ref: '#/components/schemas/TimestampMs'}
        endMs: {$ref: '#/components/schemas/TimestampMs'}
        detectedAt: {$ref: '#/components/schemas/Timestamp'}
    VideoCreation:
      type: object
      required:
        [
          id,
          uploadId,
          thumbnailUploadId,
          title,
          category,
          source,
          isPublic,
          createdAt,
          mutationId,
          updatedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        uploadId: {$ref: '#/components/schemas/UploadId'}
        thumbnailUploadId: {$ref: '#/components/schemas/UploadId'}
        title: {$ref: '#/components/schemas/Title'}
        category: {$ref: '#/components/schemas/Category'}
        source: {$ref: '#/components/schemas/VideoSource'}
        isPublic: {type: boolean}
        isRetimed:
          description: True if playback time is not real time.
          type: boolean
        captureFps:
          description: The rate at which the scene was captured, if known.
          type: number
          format: double
          minimum: 0
          maximum: 100000
          nullable: true
        parentVideoId:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        pairedVideoId:
          description: The other view of a two-camera recording.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        shotClip:
          nullable: true
          allOf: [{$ref: '#/components/schemas/ShotClip'}]
        shot:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Shot'}]
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    VideoUpdate:
      type: object
      description: Replaces all metadata. An absent field becomes null or false.
      required:
        [title, category, source, isPublic, createdAt, mutationId, updatedAt]
      properties:
        title: {$ref: '#/components/schemas/Title'}
        category: {$ref: '#/components/schemas/Category'}
        source: {$ref: '#/components/schemas/VideoSource'}
        isPublic: {type: boolean}
        isRetimed:
          description: True if playback time is not real time.
          type: boolean
        captureFps:
          description: The rate at which the scene was captured, if known.
          type: number
          format: double
          minimum: 0
          maximum: 100000
          nullable: true
        parentVideoId:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        pairedVideoId:
          description: The other view of a two-camera recording.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        shotClip:
          nullable: true
          allOf: [{$ref: '#/components/schemas/ShotClip'}]
        shot:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Shot'}]
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Video:
      type: object
      required:
        [
          id,
          ownerId,
          title,
          category,
          source,
          isPublic,
          isRetimed,
          captureFps,
          parentVideoId,
          pairedVideoId,
          shotClip,
          shot,
          createdAt,
          remoteUrl,
          thumbUrl,
          durationMs,
          fps,
          width,
          height,
          sizeBytes,
          mutationId,
          updatedAt,
          revision,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        ownerId: {$ref: '#/components/schemas/Uuid'}
        title: {$ref: '#/components/schemas/Title'}
        category: {$ref: '#/components/schemas/Category'}
        source: {$ref: '#/components/schemas/VideoSource'}
        isPublic: {type: boolean}
        isRetimed:
          description: True if playback time is not real time.
          type: boolean
        captureFps:
          description: The rate at which the scene was captured, if known.
          type: number
          format: double
          minimum: 0
          maximum: 100000
          nullable: true
        parentVideoId:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        pairedVideoId:
          description: The other view of a two-camera recording.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        shotClip:
          nullable: true
          allOf: [{$ref: '#/components/schemas/ShotClip'}]
        shot:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Shot'}]
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        remoteUrl: {type: string}
        thumbUrl: {type: string}
        durationMs: {type: integer}
        fps:
          description: Average frame rate.
          type: number
          format: double
        width:
          description: After rotation.
          type: integer
        height:
          description: After rotation.
          type: integer
        sizeBytes: {type: integer, format: int64}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        revision: {$ref: '#/components/schemas/Revision'}
    VideoPage:
      type: object
      required: [items, nextPage]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Video'}
        nextPage: {$ref: '#/components/schemas/NextPage'}
    LibraryVideo:
      type: object
      required:
        [
          id,
          title,
          category,
          coach,
          credit,
          remoteUrl,
          thumbUrl,
          durationMs,
          fps,
          width,
          height,
          sizeBytes,
          isRetimed,
          captureFps,
          publishedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        title: {type: string}
        category: {$ref: '#/components/schemas/Category'}
        coach:
          description: Null for a licensed video.
          nullable: true
          allOf: [{$ref: '#/components/schemas/UserSummary'}]
        credit:
          description: The attribution of a licensed video.
          type: string
          nullable: true
        remoteUrl: {type: string}
        thumbUrl: {type: string}
        durationMs: {type: integer}
        fps:
          description: Average frame rate.
          type: number
          format: double
        width:
          description: After rotation.
          type: integer
        height:
          description: After rotation.
          type: integer
        sizeBytes: {type: integer, format: int64}
        isRetimed:
          description: True if playback time is not real time.
          type: boolean
        captureFps:
          description: The rate at which the scene was captured, if known.
          type: number
          format: double
          minimum: 0
          maximum: 100000
          nullable: true
        publishedAt: {$ref: '#/components/schemas/Timestamp'}
    LibraryVideoPage:
      type: object
      required: [items, nextPage]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/LibraryVideo'}
        nextPage: {$ref: '#/components/schemas/NextPage'}
    AnalysisDocument:
      type: object
      description: Defined by the app. At most 1 MiB.
      additionalProperties: true
      x-go-type: json.RawMessage
    Walkthrough:
      description: Any JSON value, defined by the app. At most 2 MiB.
      nullable: true
      x-go-type: json.RawMessage
    VideoAnalysisUpdate:
      type: object
      required: [document, mutationId, updatedAt]
      properties:
        document: {$ref: '#/components/schemas/AnalysisDocument'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    VideoAnalysis:
      type: object
      required: [videoId, document, mutationId, updatedAt, revision]
      properties:
        videoId: {$ref: '#/components/schemas/Uuid'}
        document: {$ref: '#/components/schemas/AnalysisDocument'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        revision: {$ref: '#/components/schemas/Revision'}
    Point:
      type: object
      required: [x, y]
      properties:
        x: {type: number, format: double, minimum: 0, maximum: 1}
        y: {type: number, format: double, minimum: 0, maximum: 1}
    ShapeType:
      type: string
      enum: [line, circle, rect, protractor, dial]
    Shape:
      type: object
      required: [id, type, points, color, strokeWidth]
      properties:
        id: {type: string, maxLength: 64}
        type: {$ref: '#/components/schemas/ShapeType'}
        points:
          type: array
          minItems: 2
          maxItems: 3
          items: {$ref: '#/components/schemas/Point'}
        color: {type: string, pattern: '^#[0-9A-Fa-f]{6}$'}
        strokeWidth: {type: number, format: double, minimum: 0, maximum: 100}
        angleDeg: {type: number, format: double, minimum: -180, maximum: 180}
    FrameDrawing:
      type: object
      required: [frameIndex, timestampMs, shapes]
      properties:
        frameIndex: {$ref: '#/components/schemas/FrameIndex'}
        timestampMs: {$ref: '#/components/schemas/TimestampMs'}
        shapes:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/Shape'}
    AnnotationUpdate:
      type: object
      required:
        [videoId, frameIndex, timestampMs, shapes, mutationId, updatedAt]
      properties:
        videoId: {$ref: '#/components/schemas/Uuid'}
        reviewId:
          description: Marks a private drawing on a review's rendition, such as a coach's draft.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        frameIndex: {$ref: '#/components/schemas/FrameIndex'}
        timestampMs: {$ref: '#/components/schemas/TimestampMs'}
        shapes:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/Shape'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Annotation:
      type: object
      required:
        [
          id,
          videoId,
          authorId,
          reviewId,
          frameIndex,
          timestampMs,
          shapes,
          mutationId,
          updatedAt,
          revision,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        videoId: {$ref: '#/components/schemas/Uuid'}
        authorId: {$ref: '#/components/schemas/Uuid'}
        reviewId:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        frameIndex: {$ref: '#/components/schemas/FrameIndex'}
        timestampMs: {$ref: '#/components/schemas/TimestampMs'}
        shapes:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/Shape'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        revision: {$ref: '#/components/schemas/Revision'}
    AnnotationPage:
      type: object
      required: [items, nextPage]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Annotation'}
        nextPage: {$ref: '#/components/schemas/NextPage'}
    SavedImageUpdate:
      type: object
      required: [uploadId, frameIndex, createdAt, mutationId, updatedAt]
      properties:
        uploadId: {$ref: '#/components/schemas/UploadId'}
        videoId:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        frameIndex: {$ref: '#/components/schemas/FrameIndex'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    SavedImage:
      type: object
      required:
        [
          id,
          ownerId,
          videoId,
          frameIndex,
          createdAt,
          imageUrl,
          width,
          height,
          mutationId,
          updatedAt,
          revision,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        ownerId: {$ref: '#/components/schemas/Uuid'}
        videoId:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        frameIndex: {$ref: '#/components/schemas/FrameIndex'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        imageUrl: {type: string}
        width: {type: integer}
        height: {type: integer}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        revision: {$ref: '#/components/schemas/Revision'}
    SavedImagePage:
      type: object
      required: [items, nextPage]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/SavedImage'}
        nextPage: {$ref: '#/components/schemas/NextPage'}
    Club:
      type: string
      minLength: 1
      maxLength: 40
    Shot:
      type: object
      description: A value that the monitor did not report is null.
      required:
        [
          id,
          club,
          recordedAt,
          carryM,
          totalM,
          apexM,
          launchAngleDeg,
          spinRpm,
          ballSpeedMps,
          clubSpeedMps,
          launchDirectionDeg,
          spinAxisDeg,
          lateralOffsetM,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        club: {$ref: '#/components/schemas/Club'}
        recordedAt: {$ref: '#/components/schemas/Timestamp'}
        carryM: {type: number, format: double, nullable: true}
        totalM: {type: number, format: double, nullable: true}
        apexM: {type: number, format: double, nullable: true}
        launchAngleDeg: {type: number, format: double, nullable: true}
        spinRpm: {type: number, format: double, nullable: true}
        ballSpeedMps: {type: number, format: double, nullable: true}
        clubSpeedMps: {type: number, format: double, nullable: true}
        launchDirectionDeg:
          description: Positive is right of the target line.
          type: number
          format: double
          nullable: true
        spinAxisDeg: {type: number, format: double, nullable: true}
        lateralOffsetM:
          description: At landing. Positive is right of the target line.
          type: number
          format: double
          nullable: true
        altitudeM:
          description: The altitude at which the flight was calculated.
          type: number
          format: double
    ShotSessionUpdate:
      type: object
      required: [startedAt, shots, mutationId, updatedAt]
      properties:
        startedAt: {$ref: '#/components/schemas/Timestamp'}
        endedAt:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Timestamp'}]
        shots:
          type: array
          maxItems: 2000
          items: {$ref: '#/components/schemas/Shot'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    ShotSession:
      type: object
      required:
        [id, userId, startedAt, endedAt, shots, mutationId, updatedAt, revision]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        userId: {$ref: '#/components/schemas/Uuid'}
        startedAt: {$ref: '#/components/schemas/Timestamp'}
        endedAt:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Timestamp'}]
        shots:
          type: array
          maxItems: 2000
          items: {$ref: '#/components/schemas/Shot'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        revision: {$ref: '#/components/schemas/Revision'}
    ShotSessionPage:
      type: object
      required: [items, nextPage]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ShotSession'}
        nextPage: {$ref: '#/components/schemas/NextPage'}
    MonitorMode:
      type: string
      enum: [indoor, outdoor]
    MonitorSettingsUpdate:
      type: object
      required: [altitudeM, mode, targetDistanceM, club, mutationId, updatedAt]
      properties:
        altitudeM: {type: integer, minimum: -500, maximum: 9000}
        mode: {$ref: '#/components/schemas/MonitorMode'}
        targetDistanceM:
          {type: number, format: double, minimum: 0, maximum: 1000}
        club: {$ref: '#/components/schemas/Club'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    MonitorSettings:
      type: object
      required:
        [
          altitudeM,
          mode,
          targetDistanceM,
          club,
          mutationId,
          updatedAt,
          revision,
        ]
      properties:
        altitudeM: {type: integer, minimum: -500, maximum: 9000}
        mode: {$ref: '#/components/schemas/MonitorMode'}
        targetDistanceM:
          {type: number, format: double, minimum: 0, maximum: 1000}
        club: {$ref: '#/components/schemas/Club'}
        mutationId: {$ref: '#/components/schemas/Uuid'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        revision: {$ref: '#/components/schemas/Revision'}
    RecordKind:
      type: string
      enum: [video, videoAnalysis, annotation, savedImage, shotSession]
    Deletion:
      type: object
      required: [kind, id, revision]
      properties:
        kind: {$ref: '#/components/schemas/RecordKind'}
        id: {$ref: '#/components/schemas/Uuid'}
        revision: {$ref: '#/components/schemas/Revision'}
    Changes:
      type: object
      required:
        [
          videos,
          analyses,
          annotations,
          savedImages,
          shotSessions,
          monitorSettings,
          deletions,
          cursor,
          hasMore,
        ]
      properties:
        videos:
          type: array
          items: {$ref: '#/components/schemas/Video'}
        analyses:
          type: array
          items: {$ref: '#/components/schemas/VideoAnalysis'}
        annotations:
          type: array
          items: {$ref: '#/components/schemas/Annotation'}
        savedImages:
          type: array
          items: {$ref: '#/components/schemas/SavedImage'}
        shotSessions:
          type: array
          items: {$ref: '#/components/schemas/ShotSession'}
        monitorSettings:
          nullable: true
          allOf: [{$ref: '#/components/schemas/MonitorSettings'}]
        deletions:
          type: array
          items: {$ref: '#/components/schemas/Deletion'}
        cursor: {$ref: '#/components/schemas/Revision'}
        hasMore: {type: boolean}
    ReviewState:
      type: string
      enum: [pending, reviewed, cancelled]
    CloseReason:
      type: string
      description: Either `cancelled` by the learner, `declined` by the coach, or `expired` after 14 days.
      enum: [cancelled, declined, expired]
    ReviewSubmission:
      type: object
      required: [id, videoId, coachId, uploadId, thumbnailUploadId, title]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        videoId: {$ref: '#/components/schemas/Uuid'}
        coachId: {$ref: '#/components/schemas/Uuid'}
        uploadId: {$ref: '#/components/schemas/UploadId'}
        thumbnailUploadId: {$ref: '#/components/schemas/UploadId'}
        title: {$ref: '#/components/schemas/Title'}
        note: {type: string, maxLength: 500}
        isPublic:
          description: Allows the coach page to show the review once it is reviewed.
          type: boolean
        isRetimed:
          description: True if playback time is not real time.
          type: boolean
        captureFps:
          description: The rate at which the scene was captured, if known.
          type: number
          format: double
          minimum: 0
          maximum: 100000
          nullable: true
        annotations:
          type: array
          maxItems: 1000
          items: {$ref: '#/components/schemas/FrameDrawing'}
        analysis:
          nullable: true
          allOf: [{$ref: '#/components/schemas/AnalysisDocument'}]
        shot:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Shot'}]
    ReviewCompletion:
      type: object
      required: [mutationId]
      properties:
        mutationId: {$ref: '#/components/schemas/Uuid'}
        comment: {type: string, maxLength: 2000}
        audioUploadId:
          nullable: true
          allOf: [{$ref: '#/components/schemas/UploadId'}]
        audioDurationMs:
          {type: integer, minimum: 0, maximum: 3600000, nullable: true}
        walkthrough: {$ref: '#/components/schemas/Walkthrough'}
        annotations:
          type: array
          maxItems: 1000
          items: {$ref: '#/components/schemas/FrameDrawing'}
    ReviewUpdate:
      type: object
      required: [isPublic]
      properties:
        isPublic: {type: boolean}
    ReviewAnnotation:
      type: object
      description: A read-only drawing that is part of a review.
      required: [id, reviewId, authorId, frameIndex, timestampMs, shapes]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        reviewId: {$ref: '#/components/schemas/Uuid'}
        authorId: {$ref: '#/components/schemas/Uuid'}
        frameIndex: {$ref: '#/components/schemas/FrameIndex'}
        timestampMs: {$ref: '#/components/schemas/TimestampMs'}
        shapes:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/Shape'}
    ReviewSummary:
      type: object
      required:
        [
          id,
          videoId,
          title,
          note,
          state,
          closeReason,
          learner,
          coach,
          isPublic,
          thumbUrl,
          durationMs,
          coachComment,
          audioDurationMs,
          createdAt,
          closedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        videoId: {$ref: '#/components/schemas/Uuid'}
        title: {type: string}
        note: {type: string}
        state: {$ref: '#/components/schemas/ReviewState'}
        closeReason:
          description: Null unless `state` is `cancelled`.
          nullable: true
          allOf: [{$ref: '#/components/schemas/CloseReason'}]
        learner: {$ref: '#/components/schemas/UserSummary'}
        coach: {$ref: '#/components/schemas/UserSummary'}
        isPublic: {type: boolean}
        thumbUrl:
          description: Null for the coach of a cancelled review.
          type: string
          nullable: true
        durationMs: {type: integer}
        coachComment: {type: string, nullable: true}
        audioDurationMs: {type: integer, nullable: true}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        closedAt:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Timestamp'}]
    Review:
      type: object
      required:
        [
          id,
          videoId,
          title,
          note,
          state,
          closeReason,
          learner,
          coach,
          isPublic,
          thumbUrl,
          durationMs,
          coachComment,
          audioDurationMs,
          createdAt,
          closedAt,
          videoUrl,
          fps,
          width,
          height,
          sizeBytes,
          isRetimed,
          captureFps,
          audioUrl,
          walkthrough,
          analysis,
          shot,
          learnerAnnotations,
          coachAnnotations,
          annotationId,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        videoId: {$ref: '#/components/schemas/Uuid'}
        title: {type: string}
        note: {type: string}
        state: {$ref: '#/components/schemas/ReviewState'}
        closeReason:
          description: Null unless `state` is `cancelled`.
          nullable: true
          allOf: [{$ref: '#/components/schemas/CloseReason'}]
        learner: {$ref: '#/components/schemas/UserSummary'}
        coach: {$ref: '#/components/schemas/UserSummary'}
        isPublic: {type: boolean}
        thumbUrl:
          description: Null for the coach of a cancelled review.
          type: string
          nullable: true
        durationMs: {type: integer}
        coachComment: {type: string, nullable: true}
        audioDurationMs: {type: integer, nullable: true}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        closedAt:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Timestamp'}]
        videoUrl:
          description: The rendition. Null for the coach of a cancelled review.
          type: string
          nullable: true
        fps:
          description: Average frame rate.
          type: number
          format: double
        width:
          description: After rotation.
          type: integer
        height:
          description: After rotation.
          type: integer
        sizeBytes: {type: integer, format: int64}
        isRetimed:
          description: True if playback time is not real time.
          type: boolean
        captureFps:
          description: The rate at which the scene was captured, if known.
          type: number
          format: double
          minimum: 0
          maximum: 100000
          nullable: true
        audioUrl: {type: string, nullable: true}
        walkthrough: {$ref: '#/components/schemas/Walkthrough'}
        analysis:
          nullable: true
          allOf: [{$ref: '#/components/schemas/AnalysisDocument'}]
        shot:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Shot'}]
        learnerAnnotations:
          type: array
          items: {$ref: '#/components/schemas/ReviewAnnotation'}
        coachAnnotations:
          type: array
          items: {$ref: '#/components/schemas/ReviewAnnotation'}
        annotationId:
          description: The first of `coachAnnotations`, which are in frame order.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Uuid'}]
    ReviewCounts:
      type: object
      required: [pending, reviewed, cancelled]
      properties:
        pending: {type: integer}
        reviewed: {type: integer}
        cancelled: {type: integer}
    ReviewPage:
      type: object
      required: [items, nextPage, counts]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ReviewSummary'}
        nextPage: {$ref: '#/components/schemas/NextPage'}
        counts: {$ref: '#/components/schemas/ReviewCounts'}
    Coach:
      type: object
      required:
        [
          id,
          nickname,
          avatarUrl,
          yearsPlaying,
          yearsCoaching,
          bio,
          isPublicProfile,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        nickname: {type: string}
        avatarUrl: {type: string, nullable: true}
        yearsPlaying: {type: integer}
        yearsCoaching: {type: integer}
        bio: {type: string}
        isPublicProfile: {type: boolean}
    CoachSearchPage:
      type: object
      required: [items, nextPage]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Coach'}
        nextPage: {$ref: '#/components/schemas/NextPage'}
    CoachPageItemKind:
      type: string
      enum: [teaching, review]
    CoachPageItem:
      type: object
      required: [kind, id, title, thumbUrl, durationMs, publishedAt]
      properties:
        kind: {$ref: '#/components/schemas/CoachPageItemKind'}
        id:
          description: A library video ID or a review ID, according to `kind`.
          allOf: [{$ref: '#/components/schemas/Uuid'}]
        title: {type: string}
        thumbUrl: {type: string}
        durationMs: {type: integer}
        publishedAt: {$ref: '#/components/schemas/Timestamp'}
    CoachPage:
      type: object
      required: [items, nextPage, coach, link]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/CoachPageItem'}
        nextPage: {$ref: '#/components/schemas/NextPage'}
        coach: {$ref: '#/components/schemas/Coach'}
        link:
          description: The caller's requested or active link with this coach.
          nullable: true
          allOf: [{$ref: '#/components/schemas/CoachLink'}]
    CoachLinkState:
      type: string
      enum: [requested, active, removed]
    CoachLink:
      type: object
      required: [id, state, coach, learner, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        state: {$ref: '#/components/schemas/CoachLinkState'}
        coach: {$ref: '#/components/schemas/UserSummary'}
        learner: {$ref: '#/components/schemas/UserSummary'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    CoachLinkPage:
      type: object
      required: [items, nextPage]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/CoachLink'}
        nextPage: {$ref: '#/components/schemas/NextPage'}
    CoachLinkCreation:
      type: object
      properties:
        coachId: {$ref: '#/components/schemas/Uuid'}
        learnerCode:
          description: Case, spaces and dashes are ignored.
          type: string
          maxLength: 40
    CoachLinkUpdate:
      type: object
      required: [state]
      properties:
        state: {$ref: '#/components/schemas/CoachLinkState'}
    ReportReason:
      type: string
      enum: [inappropriate, copyright, privacy, spam, other]
    ReportCreation:
      type: object
      description: Has exactly one of `videoId` and `reviewId`.
      required: [reason]
      properties:
        videoId: {$ref: '#/components/schemas/Uuid'}
        reviewId: {$ref: '#/components/schemas/Uuid'}
        reason: {$ref: '#/components/schemas/ReportReason'}
        details: {type: string, maxLength: 500}
    EventType:
      type: string
      enum:
        [review.created, review.updated, coachlink.requested, coachlink.updated]
    Event:
      type: object
      description: Sent to both the learner and the coach.
      required: [type, id]
      properties:
        type: {$ref: '#/components/schemas/EventType'}
        id:
          description: The ID of the review or the link.
          allOf: [{$ref: '#/components/schemas/Uuid'}]
