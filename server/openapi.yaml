openapi: 3.0.3
info:
  title: Deskbell API
  version: 0.2.1
paths:
  /account:
    delete:
      operationId: accountDestroy
      description: Delete the account and sign out its devices. An owner's business
        is deleted with it.
      parameters:
      - in: query
        name: confirmation
        schema:
          type: string
        description: An owner must send DELETE, in any case.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /attachments:
    post:
      operationId: attachmentsCreate
      description: Upload a photo, to be sent within a day by its id.
      tags:
      - attachments
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadPhotoRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/code:
    post:
      operationId: authCodeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auto-replies:
    get:
      operationId: autoRepliesList
      tags:
      - auto-replies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AutoReplies'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auto-replies/{numberId}:
    put:
      operationId: autoRepliesUpdate
      parameters:
      - in: path
        name: numberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - auto-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AutoRepliesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AutoReplies'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /billing/invoices:
    get:
      operationId: billingInvoicesRetrieve
      description: List the payments, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - billing
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoicePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /billing/offer:
    get:
      operationId: billingOfferRetrieve
      description: Describe the slot that the next number will occupy.
      tags:
      - billing
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Offer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /billing/receipts:
    post:
      operationId: billingReceiptsCreate
      description: |-
        Verify a store receipt. After a 504, send the receipt again.

        A 402 or 409 is final, except for `payment_pending`, which the server keeps checking.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /billing/refresh:
    post:
      operationId: billingRefreshCreate
      description: Have every subscription checked with the store. `resource.changed`
        reports a change.
      tags:
      - billing
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /billing/subscriptions:
    get:
      operationId: billingSubscriptionsList
      description: List the subscriptions that hold a number or that the store may
        still charge for.
      tags:
      - billing
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Subscription'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /blocked-numbers:
    get:
      operationId: blockedNumbersRetrieve
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - blocked-numbers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedNumberPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: blockedNumbersCreate
      description: Mark `remotes` as spam for the whole business.
      tags:
      - blocked-numbers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RemoteListRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /blocked-numbers/status:
    get:
      operationId: blockedNumbersStatusRetrieve
      parameters:
      - in: query
        name: remote
        schema:
          type: string
          minLength: 1
        required: true
      tags:
      - blocked-numbers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /blocked-numbers/unblock:
    post:
      operationId: blockedNumbersUnblockCreate
      tags:
      - blocked-numbers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RemoteListRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /business:
    get:
      operationId: businessRetrieve
      tags:
      - business
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: businessPartialUpdate
      tags:
      - business
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCallSettingsChangesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /business/profile:
    patch:
      operationId: businessProfilePartialUpdate
      tags:
      - business
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBusinessProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /businesses:
    post:
      operationId: businessesCreate
      tags:
      - businesses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBusinessRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls:
    get:
      operationId: callsList
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: filter
        schema:
          enum:
          - all
          - missed
          - voicemail
          - recorded
          type: string
          x-spec-enum-id: 2d1488a6cdbeffc4
          default: all
          minLength: 1
      - in: query
        name: numberId
        schema:
          type: string
          format: uuid
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: callsCreate
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceCallRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallLeg'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}:
    get:
      operationId: callsRetrieve
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}/answer:
    post:
      operationId: callsAnswerCreate
      description: Claim a ringing call. The leg is `connecting` for the one winner,
        and else `ended`.
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallLeg'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}/decline:
    post:
      operationId: callsDeclineCreate
      description: End the requester's leg, unless one of their devices has answered
        it.
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallLeg'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}/dtmf:
    post:
      operationId: callsDtmfCreate
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DtmfRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}/hang-up:
    post:
      operationId: callsHangUpCreate
      description: End the requester's leg.
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallLeg'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}/memos:
    get:
      operationId: callsMemosRetrieve
      description: List a call's memos, newest first.
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemoPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}/recording:
    put:
      operationId: callsRecordingUpdate
      description: Start recording, unless the call is being recorded.
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallLeg'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: callsRecordingDestroy
      description: Stop recording. The audio is listed on the call a moment later.
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallLeg'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}/recordings/{recordingId}:
    delete:
      operationId: callsRecordingsDestroy
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: recordingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}/transfer:
    post:
      operationId: callsTransferCreate
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartTransferRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallLeg'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: callsTransferDestroy
      description: Cancel the requester's transfer, if it has not completed.
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallLeg'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}/transfer/complete:
    post:
      operationId: callsTransferCompleteCreate
      description: Hand the caller over. The leg stays connected if the transfer has
        already returned.
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallLeg'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/{callId}/voicemail/heard:
    post:
      operationId: callsVoicemailHeardCreate
      parameters:
      - in: path
        name: callId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/live:
    get:
      operationId: callsLiveList
      description: List the requester's ringing and connected legs, oldest first.
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CallLeg'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/seen:
    post:
      operationId: callsSeenCreate
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/snapshot:
    get:
      operationId: callsSnapshotRetrieve
      description: List the newest 200 calls, for offline use. `nextCursor` is null
        if that is all.
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /calls/summary:
    get:
      operationId: callsSummaryRetrieve
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /checklist:
    get:
      operationId: checklistRetrieve
      description: The first-run checklist. Once a response has every step done, `state`
        stays completed.
      tags:
      - checklist
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: checklistUpdate
      description: Dismiss or reopen the checklist. A completed one does not change.
      tags:
      - checklist
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChecklistDismissalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts:
    get:
      operationId: contactsList
      description: List or search the business's contacts, alphabetically.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: contactsCreate
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/{contactId}:
    get:
      operationId: contactsRetrieve
      parameters:
      - in: path
        name: contactId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: contactsUpdate
      parameters:
      - in: path
        name: contactId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: contactsDestroy
      parameters:
      - in: path
        name: contactId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/{contactId}/history:
    get:
      operationId: contactsHistoryRetrieve
      parameters:
      - in: path
        name: contactId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/{contactId}/memos:
    get:
      operationId: contactsMemosRetrieve
      description: List a contact's memos, newest first.
      parameters:
      - in: path
        name: contactId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemoPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/import:
    post:
      operationId: contactsImportCreate
      description: Import address book entries, and return one outcome for each, in
        order.
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ImportOutcome'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/snapshot:
    get:
      operationId: contactsSnapshotRetrieve
      description: List the first 3,000 contacts, for offline use. `nextCursor` is
        null if that is all.
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations:
    get:
      operationId: conversationsList
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: filter
        schema:
          enum:
          - open
          - unread
          - needs_reply
          - mine
          - done
          - spam
          type: string
          x-spec-enum-id: 2e706e2ac9983af5
          default: open
          minLength: 1
      - in: query
        name: numberId
        schema:
          type: string
          format: uuid
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: conversationsCreate
      description: Return the conversation between a business number and `to`, creating
        it if needed.
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenConversationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}:
    get:
      operationId: conversationsRetrieve
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/assignee:
    put:
      operationId: conversationsAssigneeUpdate
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/done:
    post:
      operationId: conversationsDoneCreate
      description: Mark done. `isDone` stays false if the customer has been active
        in the meantime.
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkDoneRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/messages:
    post:
      operationId: conversationsMessagesCreate
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimelineEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/messages/{messageId}:
    delete:
      operationId: conversationsMessagesDestroy
      description: Delete a failed text.
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/messages/{messageId}/retry:
    post:
      operationId: conversationsMessagesRetryCreate
      description: Remove a failed text, and return the new one that replaces it.
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimelineEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/notes:
    post:
      operationId: conversationsNotesCreate
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddNoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimelineEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/notes/{noteId}:
    delete:
      operationId: conversationsNotesDestroy
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: noteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/opt-out:
    post:
      operationId: conversationsOptOutCreate
      description: Opt the customer out. Only the customer can opt back in.
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/read:
    post:
      operationId: conversationsReadCreate
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/reopen:
    post:
      operationId: conversationsReopenCreate
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/scheduled-texts:
    get:
      operationId: conversationsScheduledTextsRetrieve
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationSchedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: conversationsScheduledTextsCreate
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateScheduledTextRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationSchedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/scheduled-texts/{textId}:
    put:
      operationId: conversationsScheduledTextsUpdate
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: textId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateScheduledTextRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationSchedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: conversationsScheduledTextsDestroy
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: textId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationSchedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/scheduled-texts/{textId}/send:
    post:
      operationId: conversationsScheduledTextsSendCreate
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: textId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationSchedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/timeline:
    get:
      operationId: conversationsTimelineRetrieve
      parameters:
      - in: query
        name: after
        schema:
          type: string
          minLength: 1
      - in: query
        name: around
        schema:
          type: string
          format: uuid
        description: An entry to centre the page on.
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimelinePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/typing:
    post:
      operationId: conversationsTypingCreate
      description: Tell teammates that the requester is replying. Their indicators
        expire by themselves.
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversationId}/unread:
    post:
      operationId: conversationsUnreadCreate
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/search:
    get:
      operationId: conversationsSearchRetrieve
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: numberId
        schema:
          type: string
          format: uuid
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/summary:
    get:
      operationId: conversationsSummaryRetrieve
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /greetings:
    get:
      operationId: greetingsList
      tags:
      - greetings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Greeting'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: greetingsCreate
      tags:
      - greetings
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/GreetingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Greeting'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /greetings/{id}:
    delete:
      operationId: greetingsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - greetings
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /invitations/{invitationId}/accept:
    post:
      operationId: invitationsAcceptCreate
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /invitations/{invitationId}/decline:
    post:
      operationId: invitationsDeclineCreate
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members:
    get:
      operationId: membersList
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: membersCreate
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members/{memberId}:
    patch:
      operationId: membersPartialUpdate
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberChangesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: membersDestroy
      description: Remove the employee from the team. Their history stays.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members/{memberId}/invitation:
    post:
      operationId: membersInvitationCreate
      description: Mail the invitation again.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: membersInvitationDestroy
      description: Cancel the invitation, which deletes the pending member.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members/{memberId}/removal:
    get:
      operationId: membersRemovalRetrieve
      description: What removing the employee, or cancelling their invitation, would
        change.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RemovalPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members/next-extension:
    get:
      operationId: membersNextExtensionRetrieve
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NextExtension'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members/removed:
    get:
      operationId: membersRemovedList
      description: The names behind the ids of former members, which the history still
        holds.
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RemovedMember'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /memos:
    post:
      operationId: memosCreate
      description: Add a memo to a contact or a call. A call with an unknown number
        gains a contact.
      tags:
      - memos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemoCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemoResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /memos/{memoId}:
    put:
      operationId: memosUpdate
      parameters:
      - in: path
        name: memoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemoUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemoResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: memosDestroy
      parameters:
      - in: path
        name: memoId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: operationId
        schema:
          type: string
          format: uuid
        description: The idempotency key.
        required: true
      tags:
      - memos
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /menus:
    get:
      operationId: menusList
      tags:
      - menus
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Menu'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: menusCreate
      tags:
      - menus
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MenuInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Menu'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /menus/{id}:
    put:
      operationId: menusUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - menus
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MenuInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Menu'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: menusDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - menus
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /numbers:
    get:
      operationId: numbersList
      tags:
      - numbers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PhoneNumber'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: numbersCreate
      description: Buy a number into a free paid slot. Without one, the response is
        a 402.
      tags:
      - numbers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NumberOrderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhoneNumber'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /numbers/{numberId}:
    put:
      operationId: numbersUpdate
      parameters:
      - in: path
        name: numberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - numbers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneNumberRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhoneNumber'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: numbersDestroy
      description: |-
        Release the number. It stays in the list as `released`, for its calls and texts.

        A number that routes to a menu or has an open port gets a 409.
      parameters:
      - in: path
        name: numberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - numbers
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /numbers/available:
    get:
      operationId: numbersAvailableList
      parameters:
      - in: query
        name: query
        schema:
          type: string
          minLength: 1
          maxLength: 60
        required: true
      tags:
      - numbers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AvailableNumber'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ports:
    get:
      operationId: portsList
      tags:
      - ports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Port'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: portsCreate
      tags:
      - ports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PortSubmissionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Port'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ports/{portId}:
    get:
      operationId: portsRetrieve
      parameters:
      - in: path
        name: portId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Port'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: portsUpdate
      description: Resubmit a rejected port.
      parameters:
      - in: path
        name: portId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PortResubmissionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Port'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: portsDestroy
      description: Remove a rejected port.
      parameters:
      - in: path
        name: portId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ports
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ports/{portId}/payment:
    post:
      operationId: portsPaymentCreate
      description: Put the port's number into a free paid slot. Without one, the response
        is a 402.
      parameters:
      - in: path
        name: portId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Port'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ring-groups:
    get:
      operationId: ringGroupsList
      tags:
      - ring-groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RingGroup'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: ringGroupsCreate
      tags:
      - ring-groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RingGroupInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RingGroup'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ring-groups/{id}:
    put:
      operationId: ringGroupsUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ring-groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RingGroupInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RingGroup'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: ringGroupsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ring-groups
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /saved-replies:
    get:
      operationId: savedRepliesList
      tags:
      - saved-replies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SavedReply'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: savedRepliesCreate
      tags:
      - saved-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedReplyRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReply'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /saved-replies/{replyId}:
    put:
      operationId: savedRepliesUpdate
      parameters:
      - in: path
        name: replyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedReplyRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReply'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: savedRepliesDestroy
      parameters:
      - in: path
        name: replyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /session:
    get:
      operationId: sessionRetrieve
      tags:
      - session
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /session/profile:
    put:
      operationId: sessionProfileUpdate
      tags:
      - session
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OwnProfileRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /session/push-token:
    put:
      operationId: sessionPushTokenUpdate
      tags:
      - session
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /session/schedule:
    get:
      operationId: sessionScheduleRetrieve
      tags:
      - session
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: sessionScheduleUpdate
      description: Replace the whole schedule. The status does not change until the
        next boundary.
      tags:
      - session
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScheduleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSchedule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /session/status:
    put:
      operationId: sessionStatusUpdate
      tags:
      - session
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StatusRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AddNoteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so a retry adds one note.
        body:
          type: string
          minLength: 1
        mentionedIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - body
      - id
    AssignRequest:
      type: object
      properties:
        assigneeId:
          type: string
          format: uuid
          nullable: true
      required:
      - assigneeId
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        state:
          enum:
          - pending
          - photo
          - file
          - unavailable
          type: string
          x-spec-enum-id: 7bf8811163997778
          readOnly: true
        fileName:
          type: string
          readOnly: true
        sizeBytes:
          type: integer
          readOnly: true
        width:
          type: integer
          readOnly: true
          nullable: true
        height:
          type: integer
          readOnly: true
          nullable: true
        url:
          type: string
          format: uri
          readOnly: true
          nullable: true
        thumbnailUrl:
          type: string
          format: uri
          readOnly: true
          nullable: true
      required:
      - fileName
      - height
      - id
      - sizeBytes
      - state
      - thumbnailUrl
      - url
      - width
    AutoReplies:
      type: object
      properties:
        numberId:
          type: string
          format: uuid
          readOnly: true
        numberLabel:
          type: string
          readOnly: true
        numberE164:
          type: string
          readOnly: true
        missedCall:
          $ref: '#/components/schemas/AutoReply'
        away:
          $ref: '#/components/schemas/AutoReply'
      required:
      - away
      - missedCall
      - numberE164
      - numberId
      - numberLabel
    AutoRepliesRequest:
      type: object
      properties:
        missedCall:
          $ref: '#/components/schemas/AutoReplyRequest'
        away:
          $ref: '#/components/schemas/AutoReplyRequest'
      required:
      - away
      - missedCall
    AutoReply:
      type: object
      properties:
        isEnabled:
          type: boolean
        body:
          type: string
      required:
      - body
      - isEnabled
    AutoReplyRequest:
      type: object
      properties:
        isEnabled:
          type: boolean
        body:
          type: string
      required:
      - body
      - isEnabled
    AvailableNumber:
      type: object
      properties:
        monthlyPrice:
          type: integer
          description: In minor units of `currency`.
        currency:
          type: string
        e164:
          type: string
        locality:
          type: string
      required:
      - currency
      - e164
      - locality
      - monthlyPrice
    Block:
      type: object
      properties:
        reason:
          enum:
          - marked
          - reported
          type: string
          x-spec-enum-id: 7c8ded8b87d869a4
        reportCount:
          type: integer
      required:
      - reason
      - reportCount
    BlockStatus:
      type: object
      properties:
        block:
          allOf:
          - $ref: '#/components/schemas/Block'
          nullable: true
          description: It applies while `spamBlocking` is on.
      required:
      - block
    BlockedNumber:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        remote:
          type: string
          readOnly: true
          description: E.164, or a short code or sender name as it was given.
        contact:
          allOf:
          - $ref: '#/components/schemas/ContactSummary'
          nullable: true
        reason:
          enum:
          - marked
          - reported
          type: string
          x-spec-enum-id: 7c8ded8b87d869a4
        reportCount:
          type: integer
        markedByName:
          type: string
          nullable: true
      required:
      - contact
      - id
      - markedByName
      - reason
      - remote
      - reportCount
    BlockedNumberPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BlockedNumber'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Business:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        timeZone:
          type: string
          maxLength: 64
        checklistState:
          enum:
          - open
          - dismissed
          - completed
          type: string
          x-spec-enum-id: f93e6decc401ad20
          readOnly: true
      required:
      - checklistState
      - id
      - name
      - timeZone
    Call:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
          description: Rises with each change. Clients ignore a lower one.
        direction:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
          readOnly: true
        state:
          enum:
          - ringing
          - active
          - ended
          - missed
          - voicemail
          - texted
          - blocked
          type: string
          x-spec-enum-id: ca0582db11113093
          readOnly: true
        remote:
          type: string
          readOnly: true
          description: E.164, another caller ID as the carrier gave it, or empty when
            it is withheld.
        contact:
          allOf:
          - $ref: '#/components/schemas/ContactSummary'
          nullable: true
        numberId:
          type: string
          format: uuid
        numberLabel:
          type: string
        numberE164:
          type: string
        memberId:
          type: string
          format: uuid
          nullable: true
          description: Who has, or last had, the call.
        memberName:
          type: string
          nullable: true
        transferredFromId:
          type: string
          format: uuid
          nullable: true
        transferredFromName:
          type: string
          nullable: true
        transfer:
          allOf:
          - $ref: '#/components/schemas/Transfer'
          nullable: true
        recordingStartedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Null unless recording now.
        recordingCount:
          type: integer
          readOnly: true
        blockReason:
          enum:
          - marked
          - reported
          - null
          type: string
          x-spec-enum-id: 7c8ded8b87d869a4
          readOnly: true
          nullable: true
        reportCount:
          type: integer
          readOnly: true
          description: The spam reports that the number of a blocked call had at the
            time.
        pressedDigits:
          type: string
          readOnly: true
          description: The last menu key or extension that was accepted.
        routeName:
          type: string
          readOnly: true
          description: The name of what `pressedDigits` chose, or else of the first
            group or member.
        startedAt:
          type: string
          format: date-time
        answeredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        endedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        durationSec:
          type: integer
          readOnly: true
        voicemail:
          allOf:
          - $ref: '#/components/schemas/VoicemailSummary'
          nullable: true
      required:
      - answeredAt
      - blockReason
      - contact
      - direction
      - durationSec
      - endedAt
      - id
      - memberId
      - memberName
      - numberE164
      - numberId
      - numberLabel
      - pressedDigits
      - recordingCount
      - recordingStartedAt
      - remote
      - reportCount
      - routeName
      - startedAt
      - state
      - transfer
      - transferredFromId
      - transferredFromName
      - version
      - voicemail
    CallDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
          description: Rises with each change. Clients ignore a lower one.
        direction:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
          readOnly: true
        state:
          enum:
          - ringing
          - active
          - ended
          - missed
          - voicemail
          - texted
          - blocked
          type: string
          x-spec-enum-id: ca0582db11113093
          readOnly: true
        remote:
          type: string
          readOnly: true
          description: E.164, another caller ID as the carrier gave it, or empty when
            it is withheld.
        contact:
          allOf:
          - $ref: '#/components/schemas/ContactSummary'
          nullable: true
        numberId:
          type: string
          format: uuid
        numberLabel:
          type: string
        numberE164:
          type: string
        memberId:
          type: string
          format: uuid
          nullable: true
          description: Who has, or last had, the call.
        memberName:
          type: string
          nullable: true
        transferredFromId:
          type: string
          format: uuid
          nullable: true
        transferredFromName:
          type: string
          nullable: true
        transfer:
          allOf:
          - $ref: '#/components/schemas/Transfer'
          nullable: true
        recordingStartedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Null unless recording now.
        recordingCount:
          type: integer
          readOnly: true
        blockReason:
          enum:
          - marked
          - reported
          - null
          type: string
          x-spec-enum-id: 7c8ded8b87d869a4
          readOnly: true
          nullable: true
        reportCount:
          type: integer
          readOnly: true
          description: The spam reports that the number of a blocked call had at the
            time.
        pressedDigits:
          type: string
          readOnly: true
          description: The last menu key or extension that was accepted.
        routeName:
          type: string
          readOnly: true
          description: The name of what `pressedDigits` chose, or else of the first
            group or member.
        startedAt:
          type: string
          format: date-time
        answeredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        endedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        durationSec:
          type: integer
          readOnly: true
        voicemail:
          allOf:
          - $ref: '#/components/schemas/Voicemail'
          nullable: true
        steps:
          type: array
          items:
            $ref: '#/components/schemas/CallStep'
        recordings:
          type: array
          items:
            $ref: '#/components/schemas/Recording'
      required:
      - answeredAt
      - blockReason
      - contact
      - direction
      - durationSec
      - endedAt
      - id
      - memberId
      - memberName
      - numberE164
      - numberId
      - numberLabel
      - pressedDigits
      - recordingCount
      - recordingStartedAt
      - recordings
      - remote
      - reportCount
      - routeName
      - startedAt
      - state
      - steps
      - transfer
      - transferredFromId
      - transferredFromName
      - version
      - voicemail
    CallLeg:
      type: object
      description: The requester's own part in a call.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        state:
          enum:
          - ringing
          - connecting
          - connected
          - ended
          type: string
          x-spec-enum-id: 75bc47873ddb0167
          readOnly: true
        endReason:
          enum:
          - hung_up
          - call_ended
          - declined
          - answered_elsewhere
          - transferred
          - no_answer
          - failed
          - null
          type: string
          x-spec-enum-id: 098eef89f130f50f
          readOnly: true
          nullable: true
        deviceId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
          description: The device that took or placed the call.
        call:
          $ref: '#/components/schemas/Call'
      required:
      - call
      - deviceId
      - endReason
      - id
      - state
    CallPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Call'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    CallSettings:
      type: object
      properties:
        spamBlocking:
          type: boolean
          readOnly: true
        announceRecording:
          type: boolean
          readOnly: true
        voicemailGreeting:
          allOf:
          - $ref: '#/components/schemas/Greeting'
          nullable: true
          description: Null is the standard one.
        blockedCallCount:
          type: integer
          readOnly: true
          description: In the current month.
      required:
      - announceRecording
      - blockedCallCount
      - spamBlocking
      - voicemailGreeting
    CallStep:
      type: object
      properties:
        kind:
          enum:
          - called
          - blocked
          - heard_menu
          - pressed_key
          - dialed_extension
          - unknown_entry
          - no_entry
          - unavailable
          - rang
          - declined
          - no_answer
          - placed
          - answered
          - failed
          - started_transfer
          - cancelled_transfer
          - transferred
          - returned
          - sent_to_voicemail
          - left_voicemail
          - sent_text
          - cannot_text
          - hung_up
          type: string
          x-spec-enum-id: a9866b490e6accc4
          readOnly: true
        names:
          type: array
          items:
            type: string
          readOnly: true
          description: The number label, menu, group or members concerned. Empty for
            the remote party.
        digits:
          type: string
          readOnly: true
        occurredAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - digits
      - kind
      - names
      - occurredAt
    CallSummary:
      type: object
      properties:
        unseenCount:
          type: integer
          description: Missed calls and voicemails since the member last saw the log,
            up to 100.
      required:
      - unseenCount
    Checklist:
      type: object
      properties:
        state:
          enum:
          - open
          - dismissed
          - completed
          type: string
          x-spec-enum-id: f93e6decc401ad20
        progress:
          $ref: '#/components/schemas/ChecklistProgress'
      required:
      - progress
      - state
    ChecklistDismissalRequest:
      type: object
      properties:
        isDismissed:
          type: boolean
      required:
      - isDismissed
    ChecklistPort:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        e164:
          type: string
          readOnly: true
        state:
          enum:
          - submitted
          - in_review
          - approved
          - completed
          - rejected
          type: string
          x-spec-enum-id: 32465fdae4bc5229
          readOnly: true
          default: submitted
      required:
      - e164
      - id
      - state
    ChecklistProgress:
      type: object
      properties:
        hasNumber:
          type: boolean
          description: An active or suspended one.
        hasActiveNumber:
          type: boolean
        unfinishedPort:
          allOf:
          - $ref: '#/components/schemas/ChecklistPort'
          nullable: true
        hasTeammate:
          type: boolean
          description: An invitation counts.
        firstMenuId:
          type: string
          format: uuid
          nullable: true
        hasRoutedMenu:
          type: boolean
          description: Callers can reach a menu.
        hasSentText:
          type: boolean
          description: Written by a member.
      required:
      - firstMenuId
      - hasActiveNumber
      - hasNumber
      - hasRoutedMenu
      - hasSentText
      - hasTeammate
      - unfinishedPort
    Contact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        company:
          type: string
        phones:
          type: array
          items:
            type: string
        section:
          type: string
          description: The letter that it is listed under, or "#".
      required:
      - company
      - id
      - name
      - phones
      - section
    ContactInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        company:
          type: string
          default: ''
          maxLength: 60
        phones:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 10
      required:
      - name
      - phones
    ContactPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ContactSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        company:
          type: string
      required:
      - company
      - id
      - name
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          readOnly: true
          description: Rises with each change. Clients ignore a lower one.
        numberId:
          type: string
          format: uuid
        remote:
          type: string
          readOnly: true
          description: E.164, or a short code or sender name as it was given.
        contact:
          allOf:
          - $ref: '#/components/schemas/ContactSummary'
          nullable: true
        canReply:
          type: boolean
          readOnly: true
          description: False for a remote party that cannot be texted.
        isOptedOut:
          type: boolean
          readOnly: true
        lastActivityAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Null until a text or an unanswered call puts it in the inbox.
        preview:
          allOf:
          - $ref: '#/components/schemas/Preview'
          nullable: true
        inboundCount:
          type: integer
          readOnly: true
          description: Texts and voicemails received so far.
        unreadCount:
          type: integer
          readOnly: true
        firstUnreadAt:
          type: string
          format: date-time
          nullable: true
        activityCount:
          type: integer
          readOnly: true
          description: Texts, missed calls and voicemails received so far.
        isDone:
          type: boolean
          readOnly: true
        isSpam:
          type: boolean
          readOnly: true
          description: The business blocks the remote party.
        assigneeId:
          type: string
          format: uuid
          nullable: true
        waitingSince:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: When the customer began to wait for a human text or answered
            call.
        nextScheduledAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        hasTextToReview:
          type: boolean
          readOnly: true
      required:
      - activityCount
      - assigneeId
      - canReply
      - contact
      - firstUnreadAt
      - hasTextToReview
      - id
      - inboundCount
      - isDone
      - isOptedOut
      - isSpam
      - lastActivityAt
      - nextScheduledAt
      - numberId
      - preview
      - remote
      - unreadCount
      - version
      - waitingSince
    ConversationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ConversationSchedule:
      type: object
      properties:
        conversationId:
          type: string
          format: uuid
        version:
          type: integer
        texts:
          type: array
          items:
            $ref: '#/components/schemas/ScheduledText'
      required:
      - conversationId
      - texts
      - version
    CreateScheduledTextRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
        sendAt:
          type: string
          format: date-time
        sendsRegardless:
          type: boolean
        id:
          type: string
          format: uuid
          description: Generated by the client. The sent text gets this id.
      required:
      - body
      - id
      - sendAt
      - sendsRegardless
    DtmfRequest:
      type: object
      properties:
        digit:
          type: string
          minLength: 1
          pattern: ^[0-9*#]$
      required:
      - digit
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          enum:
          - validation_error
          - client_error
          - server_error
          type: string
          x-spec-enum-id: a236345986c6c06b
        errors:
          type: array
          items:
            $ref: '#/components/schemas/Error'
      required:
      - errors
      - type
    Greeting:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        audioUrl:
          type: string
          format: uri
          readOnly: true
        durationSec:
          type: integer
          readOnly: true
      required:
      - audioUrl
      - durationSec
      - id
      - name
    GreetingRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        audio:
          type: string
          format: binary
          writeOnly: true
      required:
      - audio
      - name
    HistoryItem:
      type: object
      description: A call or a text. `id` is also the id of its timeline entry.
      properties:
        id:
          type: string
          format: uuid
        occurredAt:
          type: string
          format: date-time
        call:
          allOf:
          - $ref: '#/components/schemas/Call'
          nullable: true
        text:
          allOf:
          - $ref: '#/components/schemas/HistoryText'
          nullable: true
      required:
      - call
      - id
      - occurredAt
      - text
    HistoryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryItem'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    HistoryText:
      type: object
      properties:
        conversationId:
          type: string
          format: uuid
        numberLabel:
          type: string
        direction:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
        state:
          enum:
          - queued
          - sent
          - delivered
          - failed
          - received
          type: string
          x-spec-enum-id: faa560fd9d3c267e
        body:
          type: string
        attachmentCount:
          type: integer
        memberName:
          type: string
          nullable: true
      required:
      - attachmentCount
      - body
      - conversationId
      - direction
      - memberName
      - numberLabel
      - state
    ImportEntryRequest:
      type: object
      properties:
        name:
          type: string
          description: Cut to 60 characters.
        company:
          type: string
          description: Becomes the name when `name` is blank.
        phones:
          type: array
          items:
            type: string
          maxItems: 100
      required:
      - company
      - name
      - phones
    ImportOutcome:
      type: object
      properties:
        name:
          type: string
        status:
          enum:
          - imported
          - no_name
          - no_usable_number
          type: string
          x-spec-enum-id: 51eb7ff61772de4e
        skippedPhones:
          type: array
          items:
            $ref: '#/components/schemas/SkippedPhone'
      required:
      - name
      - skippedPhones
      - status
    ImportRequest:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/ImportEntryRequest'
          maxItems: 200
      required:
      - entries
    InboxSummary:
      type: object
      properties:
        unreadCount:
          type: integer
          description: Unread conversations, up to 100.
      required:
      - unreadCount
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        businessName:
          type: string
        displayName:
          type: string
        extension:
          type: string
      required:
      - businessName
      - displayName
      - extension
      - id
    Invoice:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        amount:
          type: integer
          readOnly: true
        currency:
          type: string
          readOnly: true
        state:
          enum:
          - pending
          - paid
          - failed
          - refunded
          type: string
          x-spec-enum-id: 39009a5e2b4d9fd6
          readOnly: true
        failureReason:
          type: string
          readOnly: true
        providerRef:
          type: string
          readOnly: true
        e164:
          type: string
          readOnly: true
          description: The number paid for. Empty while the slot was free.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - amount
      - createdAt
      - currency
      - e164
      - failureReason
      - id
      - providerRef
      - state
    InvoicePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    KeyTarget:
      type: object
      description: A menu key's target, which may also be a text to the caller.
      properties:
        type:
          enum:
          - member
          - group
          - menu
          - voicemail
          - text
          type: string
          x-spec-enum-id: 086221b2d57f7a49
        id:
          type: string
          format: uuid
          nullable: true
        body:
          type: string
          description: Only for the type `text`.
      required:
      - id
      - type
    KeyTargetRequest:
      type: object
      description: A menu key's target, which may also be a text to the caller.
      properties:
        type:
          enum:
          - member
          - group
          - menu
          - voicemail
          - text
          type: string
          x-spec-enum-id: 086221b2d57f7a49
        id:
          type: string
          format: uuid
          nullable: true
        body:
          type: string
          description: Only for the type `text`.
      required:
      - id
      - type
    MarkDoneRequest:
      type: object
      properties:
        activityCount:
          type: integer
          minimum: 0
          description: The conversation's `activityCount` when the member looked.
      required:
      - activityCount
    MarkReadRequest:
      type: object
      properties:
        inboundCount:
          type: integer
          minimum: 0
          description: The conversation's `inboundCount` when the member looked.
      required:
      - inboundCount
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          enum:
          - owner
          - employee
          type: string
          x-spec-enum-id: 71ac209cf13cb0d3
          readOnly: true
        displayName:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        extension:
          type: string
          readOnly: true
        status:
          enum:
          - online
          - offline
          type: string
          x-spec-enum-id: 18dd9c052fc1ec43
          readOnly: true
        statusSource:
          enum:
          - manual
          - schedule
          type: string
          x-spec-enum-id: 36d1165fe79b27ce
          readOnly: true
        statusUntil:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: When the schedule next changes the status, if it ever does.
        inviteState:
          enum:
          - pending
          - accepted
          type: string
          x-spec-enum-id: d1e4cb5f2273888a
          readOnly: true
        numberIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        isOnCall:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - displayName
      - email
      - extension
      - id
      - inviteState
      - isOnCall
      - numberIds
      - role
      - status
      - statusSource
      - statusUntil
    MemberInputRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        extension:
          type: string
          minLength: 1
        numberIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - displayName
      - email
    Memo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
          nullable: true
        callId:
          type: string
          format: uuid
          nullable: true
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        text:
          type: string
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - authorId
      - authorName
      - callId
      - contactId
      - createdAt
      - editedAt
      - id
      - text
    MemoCreateRequest:
      type: object
      properties:
        operationId:
          type: string
          format: uuid
          description: The idempotency key.
        text:
          type: string
          minLength: 1
          maxLength: 2000
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        callId:
          type: string
          format: uuid
        contactName:
          type: string
          default: ''
          description: Names the contact created for an unknown number.
          maxLength: 60
      required:
      - id
      - operationId
      - text
    MemoPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Memo'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    MemoResult:
      type: object
      properties:
        memo:
          allOf:
          - $ref: '#/components/schemas/Memo'
          nullable: true
          description: Null on a replay after its deletion.
      required:
      - memo
    MemoUpdateRequest:
      type: object
      properties:
        operationId:
          type: string
          format: uuid
          description: The idempotency key.
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - operationId
      - text
    Menu:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        options:
          type: array
          items:
            $ref: '#/components/schemas/MenuOption'
        timeoutSec:
          type: integer
          maximum: 15
          minimum: 3
        timeoutAction:
          $ref: '#/components/schemas/Target'
        allowExtensionDial:
          type: boolean
        id:
          type: string
          format: uuid
        greeting:
          allOf:
          - $ref: '#/components/schemas/Greeting'
          nullable: true
        numberIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - allowExtensionDial
      - greeting
      - id
      - name
      - numberIds
      - options
      - timeoutAction
      - timeoutSec
    MenuInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        options:
          type: array
          items:
            $ref: '#/components/schemas/MenuOptionRequest'
        timeoutSec:
          type: integer
          maximum: 15
          minimum: 3
        timeoutAction:
          $ref: '#/components/schemas/TargetRequest'
        allowExtensionDial:
          type: boolean
        greetingId:
          type: string
          format: uuid
          nullable: true
        numberIds:
          type: array
          items:
            type: string
            format: uuid
          description: The numbers that the menu answers. One that is left out routes
            to the owner.
      required:
      - allowExtensionDial
      - greetingId
      - name
      - options
      - timeoutAction
      - timeoutSec
    MenuOption:
      type: object
      properties:
        key:
          enum:
          - '0'
          - '1'
          - '2'
          - '3'
          - '4'
          - '5'
          - '6'
          - '7'
          - '8'
          - '9'
          type: string
          x-spec-enum-id: 5e0a8d5faea7814f
        target:
          $ref: '#/components/schemas/KeyTarget'
      required:
      - key
      - target
    MenuOptionRequest:
      type: object
      properties:
        key:
          enum:
          - '0'
          - '1'
          - '2'
          - '3'
          - '4'
          - '5'
          - '6'
          - '7'
          - '8'
          - '9'
          type: string
          x-spec-enum-id: 5e0a8d5faea7814f
        target:
          $ref: '#/components/schemas/KeyTargetRequest'
      required:
      - key
      - target
    Message:
      type: object
      properties:
        direction:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
        origin:
          enum:
          - customer
          - member
          - consent_reply
          - auto_reply
          - receptionist
          type: string
          x-spec-enum-id: 783e299027a78983
          readOnly: true
        body:
          type: string
          readOnly: true
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        state:
          enum:
          - queued
          - sent
          - delivered
          - failed
          - received
          type: string
          x-spec-enum-id: faa560fd9d3c267e
          readOnly: true
        failureReason:
          enum:
          - landline
          - carrier_blocked
          - unreachable
          - opted_out
          - number_inactive
          - refused
          - unconfirmed
          - null
          type: string
          x-spec-enum-id: 9124f62d561b8aed
          readOnly: true
          nullable: true
        isPossibleOptOut:
          type: boolean
          readOnly: true
          description: The customer seems to ask not to be texted.
      required:
      - attachments
      - body
      - direction
      - failureReason
      - isPossibleOptOut
      - origin
      - state
    MessageMatch:
      type: object
      properties:
        entryId:
          type: string
          format: uuid
        occurredAt:
          type: string
          format: date-time
        actorId:
          type: string
          format: uuid
          nullable: true
          description: The member who sent the text.
        body:
          type: string
        conversation:
          $ref: '#/components/schemas/Conversation'
      required:
      - actorId
      - body
      - conversation
      - entryId
      - occurredAt
    NewBusinessRequest:
      type: object
      properties:
        ownerName:
          type: string
          minLength: 1
          maxLength: 60
        name:
          type: string
          minLength: 1
          maxLength: 60
        timeZone:
          type: string
          minLength: 1
      required:
      - name
      - ownerName
      - timeZone
    NextExtension:
      type: object
      properties:
        extension:
          type: string
      required:
      - extension
    NumberOrderRequest:
      type: object
      properties:
        e164:
          type: string
          minLength: 1
      required:
      - e164
    Offer:
      type: object
      properties:
        monthlyPrice:
          type: integer
          description: In minor units of `currency`.
        currency:
          type: string
        sku:
          type: string
        isPaid:
          type: boolean
        isPending:
          type: boolean
          description: A payment for the slot has not settled yet.
      required:
      - currency
      - isPaid
      - isPending
      - monthlyPrice
      - sku
    OpenConversationRequest:
      type: object
      properties:
        numberId:
          type: string
          format: uuid
        to:
          type: string
          minLength: 1
      required:
      - numberId
      - to
    OwnProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - displayName
    PatchedBusinessProfileRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        timeZone:
          type: string
          minLength: 1
    PatchedCallSettingsChangesRequest:
      type: object
      properties:
        spamBlocking:
          type: boolean
        announceRecording:
          type: boolean
        voicemailGreetingId:
          type: string
          format: uuid
          nullable: true
    PatchedMemberChangesRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        extension:
          type: string
          minLength: 1
        numberIds:
          type: array
          items:
            type: string
            format: uuid
    PhoneNumber:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        e164:
          type: string
          readOnly: true
        label:
          type: string
          maxLength: 60
        state:
          enum:
          - pending
          - active
          - porting
          - released
          - suspended
          type: string
          x-spec-enum-id: d1250f4e50ffee12
          readOnly: true
        route:
          $ref: '#/components/schemas/Target'
        assignedMemberIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - assignedMemberIds
      - e164
      - id
      - label
      - route
      - state
    PhoneNumberRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        route:
          $ref: '#/components/schemas/TargetRequest'
        assignedMemberIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - assignedMemberIds
      - label
      - route
    PlaceCallRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so a retry places one call.
        numberId:
          type: string
          format: uuid
        to:
          type: string
          minLength: 1
      required:
      - id
      - numberId
      - to
    Port:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        e164:
          type: string
          readOnly: true
        carrier:
          type: string
          readOnly: true
        accountNumber:
          type: string
          readOnly: true
        holderName:
          type: string
          readOnly: true
        state:
          enum:
          - submitted
          - in_review
          - approved
          - completed
          - rejected
          type: string
          x-spec-enum-id: 32465fdae4bc5229
          readOnly: true
          default: submitted
        rejectReason:
          type: string
          readOnly: true
        numberId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        needsPayment:
          type: boolean
          readOnly: true
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/PortTimelineEntry'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - accountNumber
      - carrier
      - createdAt
      - e164
      - holderName
      - id
      - needsPayment
      - numberId
      - rejectReason
      - state
      - timeline
      - updatedAt
    PortResubmissionRequest:
      type: object
      properties:
        e164:
          type: string
          minLength: 1
        carrier:
          type: string
          minLength: 1
          maxLength: 60
        accountNumber:
          type: string
          minLength: 1
          maxLength: 60
        pin:
          type: string
          writeOnly: true
          description: Omitted or empty keeps the stored PIN.
          maxLength: 60
        holderName:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - accountNumber
      - carrier
      - e164
      - holderName
    PortSubmissionRequest:
      type: object
      properties:
        e164:
          type: string
          minLength: 1
        carrier:
          type: string
          minLength: 1
          maxLength: 60
        accountNumber:
          type: string
          minLength: 1
          maxLength: 60
        pin:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 60
        holderName:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - accountNumber
      - carrier
      - e164
      - holderName
      - pin
    PortTimelineEntry:
      type: object
      properties:
        state:
          enum:
          - submitted
          - in_review
          - approved
          - completed
          - rejected
          type: string
          x-spec-enum-id: 32465fdae4bc5229
          readOnly: true
        occurredAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - occurredAt
      - state
    Preview:
      type: object
      properties:
        kind:
          enum:
          - text
          - note
          - missed_call
          - voicemail
          type: string
          x-spec-enum-id: 7cee402846bf66c9
        text:
          type: string
        attachmentCount:
          type: integer
        isFailed:
          type: boolean
        authorId:
          type: string
          format: uuid
          nullable: true
          description: Null when it came in.
        durationSec:
          type: integer
      required:
      - attachmentCount
      - authorId
      - durationSec
      - isFailed
      - kind
      - text
    PushTokenRequest:
      type: object
      properties:
        pushToken:
          type: string
          nullable: true
          minLength: 1
          maxLength: 255
      required:
      - pushToken
    ReceiptRequest:
      type: object
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - receipt
    Recording:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        audioUrl:
          type: string
          format: uri
          readOnly: true
          nullable: true
          description: Null until it is saved.
        durationSec:
          type: integer
          readOnly: true
        createdById:
          type: string
          format: uuid
          nullable: true
        createdByName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - audioUrl
      - createdAt
      - createdById
      - createdByName
      - durationSec
      - id
    RemoteListRequest:
      type: object
      properties:
        remotes:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 50
      required:
      - remotes
    RemovalPreview:
      type: object
      properties:
        routes:
          type: array
          items:
            type: string
          description: Describes each route that will go to voicemail.
        emptiedGroupNames:
          type: array
          items:
            type: string
          description: The ring groups with no other member.
        conversationCount:
          type: integer
          description: Open and assigned to the member.
        scheduledTextCount:
          type: integer
      required:
      - conversationCount
      - emptiedGroupNames
      - routes
      - scheduledTextCount
    RemovedMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          readOnly: true
      required:
      - displayName
      - id
    ResourceChange:
      type: object
      properties:
        resource:
          enum:
          - members
          - numbers
          - ports
          - menus
          - ring-groups
          - greetings
          - contacts
          - memos
          - call-summary
          - saved-replies
          - blocked-numbers
          - business
          - session
          - billing
          - schedule
          type: string
          x-spec-enum-id: acd12dc86efb5142
      required:
      - resource
    RingGroup:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        ringSec:
          type: integer
          maximum: 60
          minimum: 10
        noAnswerTarget:
          $ref: '#/components/schemas/Target'
        id:
          type: string
          format: uuid
        memberIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - id
      - memberIds
      - name
      - noAnswerTarget
      - ringSec
    RingGroupInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        ringSec:
          type: integer
          maximum: 60
          minimum: 10
        noAnswerTarget:
          $ref: '#/components/schemas/TargetRequest'
        memberIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - memberIds
      - name
      - noAnswerTarget
      - ringSec
    SavedReply:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 60
        body:
          type: string
      required:
      - body
      - id
      - title
    SavedReplyRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        body:
          type: string
          minLength: 1
      required:
      - body
      - title
    SavedSchedule:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleRow'
          maxItems: 50
        member:
          $ref: '#/components/schemas/Member'
      required:
      - member
      - rows
    Schedule:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleRow'
          maxItems: 50
      required:
      - rows
    ScheduleRequest:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleRowRequest'
          maxItems: 50
      required:
      - rows
    ScheduleRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        day:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Sunday.
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          description: On the next day if it is not after `start`.
        state:
          enum:
          - online
          - offline
          type: string
          x-spec-enum-id: 18dd9c052fc1ec43
      required:
      - day
      - end
      - id
      - start
      - state
    ScheduleRowRequest:
      type: object
      properties:
        day:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Sunday.
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          description: On the next day if it is not after `start`.
        state:
          enum:
          - online
          - offline
          type: string
          x-spec-enum-id: 18dd9c052fc1ec43
      required:
      - day
      - end
      - start
      - state
    ScheduledText:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        authorId:
          type: string
          format: uuid
          nullable: true
        body:
          type: string
          readOnly: true
        sendAt:
          type: string
          format: date-time
          readOnly: true
        sendsRegardless:
          type: boolean
          readOnly: true
          description: Send even if the customer writes first.
        state:
          enum:
          - scheduled
          - needs_review
          type: string
          x-spec-enum-id: 818c273dd53e5b73
          readOnly: true
        reviewReason:
          enum:
          - customer_wrote
          - opted_out
          - number_inactive
          - no_access
          - late
          - null
          type: string
          x-spec-enum-id: 6f460d32b87c35d7
          readOnly: true
          nullable: true
      required:
      - authorId
      - body
      - id
      - reviewReason
      - sendAt
      - sendsRegardless
      - state
    SearchPage:
      type: object
      properties:
        conversations:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
          description: The newest 20 whose contact or remote party matches. Empty
            after the first page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/MessageMatch'
          description: Texts that contain every word of `query`, newest first. Empty
            for fewer than 3 characters.
        nextCursor:
          type: string
          nullable: true
      required:
      - conversations
      - nextCursor
      - results
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SendMessageRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so a retry sends one text.
        body:
          type: string
        attachmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
      required:
      - body
      - id
    Session:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        email:
          type: string
          format: email
        deviceId:
          type: string
          format: uuid
        member:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
        business:
          allOf:
          - $ref: '#/components/schemas/Business'
          nullable: true
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/Invitation'
      required:
      - business
      - deviceId
      - email
      - invitations
      - member
      - userId
    SignIn:
      type: object
      properties:
        token:
          type: string
        session:
          $ref: '#/components/schemas/Session'
      required:
      - session
      - token
    SkippedPhone:
      type: object
      properties:
        phone:
          type: string
          description: E.164, or the given text when it is invalid.
        reason:
          enum:
          - invalid
          - already_saved
          - over_limit
          type: string
          x-spec-enum-id: cee46b3e7a8e7a35
        contactName:
          type: string
          nullable: true
          description: Who already has the number.
      required:
      - contactName
      - phone
      - reason
    SocketEvents:
      type: object
      description: The payload of each socket.io event, by event name.
      properties:
        call.updated:
          $ref: '#/components/schemas/Call'
        conversation.typing:
          $ref: '#/components/schemas/Typing'
        conversation.updated:
          $ref: '#/components/schemas/Conversation'
        leg.updated:
          $ref: '#/components/schemas/CallLeg'
        member.updated:
          $ref: '#/components/schemas/Member'
        resource.changed:
          $ref: '#/components/schemas/ResourceChange'
        resync:
          type: object
          additionalProperties: {}
          description: Events were missed. Refetch everything.
        scheduled-texts.updated:
          $ref: '#/components/schemas/ConversationSchedule'
        timeline.removed:
          $ref: '#/components/schemas/TimelineRemoval'
        timeline.updated:
          $ref: '#/components/schemas/TimelineEntry'
      required:
      - call.updated
      - conversation.typing
      - conversation.updated
      - leg.updated
      - member.updated
      - resource.changed
      - resync
      - scheduled-texts.updated
      - timeline.removed
      - timeline.updated
    StartTransferRequest:
      type: object
      properties:
        targetId:
          type: string
          format: uuid
        isAnnounced:
          type: boolean
      required:
      - isAnnounced
      - targetId
    StatusRequest:
      type: object
      properties:
        status:
          enum:
          - online
          - offline
          type: string
          x-spec-enum-id: 18dd9c052fc1ec43
      required:
      - status
    SubscribedNumber:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        e164:
          type: string
          readOnly: true
        label:
          type: string
          readOnly: true
        state:
          enum:
          - pending
          - active
          - porting
          - released
          - suspended
          type: string
          x-spec-enum-id: d1250f4e50ffee12
          readOnly: true
      required:
      - e164
      - id
      - label
      - state
    Subscription:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        slot:
          type: integer
          readOnly: true
        sku:
          type: string
          readOnly: true
        state:
          enum:
          - pending
          - active
          - cancelled
          - past_due
          - unpaid
          - expired
          - refunded
          type: string
          x-spec-enum-id: dd49fd72d05061e6
          readOnly: true
        monthlyPrice:
          type: integer
          readOnly: true
        currency:
          type: string
          readOnly: true
        periodEndsAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Null until the store reports it.
        graceEndsAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        number:
          allOf:
          - $ref: '#/components/schemas/SubscribedNumber'
          readOnly: true
          nullable: true
      required:
      - currency
      - graceEndsAt
      - id
      - monthlyPrice
      - number
      - periodEndsAt
      - sku
      - slot
      - state
    Target:
      type: object
      properties:
        type:
          enum:
          - member
          - group
          - menu
          - voicemail
          type: string
          x-spec-enum-id: a2270ce5e7e35776
        id:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - type
    TargetRequest:
      type: object
      properties:
        type:
          enum:
          - member
          - group
          - menu
          - voicemail
          type: string
          x-spec-enum-id: a2270ce5e7e35776
        id:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - type
    TeamNote:
      type: object
      properties:
        body:
          type: string
          readOnly: true
        mentionedIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
      required:
      - body
      - mentionedIds
    TimelineCall:
      type: object
      properties:
        direction:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
          readOnly: true
        state:
          enum:
          - ringing
          - active
          - ended
          - missed
          - voicemail
          - texted
          - blocked
          type: string
          x-spec-enum-id: ca0582db11113093
          readOnly: true
        isAnswered:
          type: boolean
          readOnly: true
        durationSec:
          type: integer
          readOnly: true
        voicemail:
          allOf:
          - $ref: '#/components/schemas/Voicemail'
          nullable: true
      required:
      - direction
      - durationSec
      - isAnswered
      - state
      - voicemail
    TimelineEntry:
      type: object
      description: '`id` is also the id of the entry''s message, call or note.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        conversationId:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
          description: The conversation's version when this entry last changed.
        kind:
          enum:
          - message
          - call
          - opted_out
          - opted_in
          - note
          - assigned
          - unassigned
          - marked_done
          - reopened
          type: string
          x-spec-enum-id: 92898dba4356b0b4
          readOnly: true
        occurredAt:
          type: string
          format: date-time
          readOnly: true
        actorId:
          type: string
          format: uuid
          nullable: true
          description: The member behind the entry.
        actorName:
          type: string
          nullable: true
        message:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        call:
          allOf:
          - $ref: '#/components/schemas/TimelineCall'
          nullable: true
        note:
          allOf:
          - $ref: '#/components/schemas/TeamNote'
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        assigneeName:
          type: string
          nullable: true
      required:
      - actorId
      - actorName
      - assigneeId
      - assigneeName
      - call
      - conversationId
      - id
      - kind
      - message
      - note
      - occurredAt
      - version
    TimelinePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
        nextCursor:
          type: string
          nullable: true
          description: Pass as `cursor` for older entries.
        previousCursor:
          type: string
          nullable: true
          description: Pass as `after` for newer entries.
      required:
      - nextCursor
      - previousCursor
      - results
    TimelineRemoval:
      type: object
      properties:
        id:
          type: string
          format: uuid
        conversationId:
          type: string
          format: uuid
      required:
      - conversationId
      - id
    Transfer:
      type: object
      description: A transfer in progress, from the call's `memberId`. The remote
        party is on hold.
      properties:
        state:
          enum:
          - ringing
          - consulting
          - returning
          type: string
          x-spec-enum-id: 89cf11e69c5b1bc2
        targetId:
          type: string
          format: uuid
        targetName:
          type: string
      required:
      - state
      - targetId
      - targetName
    Typing:
      type: object
      properties:
        conversationId:
          type: string
          format: uuid
        memberId:
          type: string
          format: uuid
      required:
      - conversationId
      - memberId
    UpdateScheduledTextRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
        sendAt:
          type: string
          format: date-time
        sendsRegardless:
          type: boolean
      required:
      - body
      - sendAt
      - sendsRegardless
    UploadPhotoRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
      required:
      - photo
    VerifyCodeRequest:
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
      required:
      - code
      - email
    Voicemail:
      type: object
      properties:
        durationSec:
          type: integer
        isHeard:
          type: boolean
        audioUrl:
          type: string
          format: uri
          readOnly: true
      required:
      - audioUrl
      - durationSec
      - isHeard
    VoicemailSummary:
      type: object
      properties:
        durationSec:
          type: integer
        isHeard:
          type: boolean
      required:
      - durationSec
      - isHeard
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
