<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Deskbell phone simulator</title>
    <link rel="icon" href="/simulator/assets/logo.svg" />
    <link rel="stylesheet" href="/simulator/static/tokens.css" />
    <link rel="stylesheet" href="/simulator/static/controls.css" />
    <link rel="stylesheet" href="/simulator/static/page.css" />
    <link rel="stylesheet" href="/simulator/static/phone.css" />
    <link rel="stylesheet" href="/simulator/static/messenger.css" />
    <link rel="stylesheet" href="/simulator/static/ports.css" />
    <link rel="stylesheet" href="/simulator/static/store.css" />
    <script type="module" src="/simulator/static/main.js"></script>
  </head>
  <body>
    <header class="page-header">
      <div class="page-width header-content">
        <img src="/simulator/assets/logo.svg" alt="" width="44" height="44" />
        <div>
          <h1>Phone simulator</h1>
          <p class="detail">Be the customer, carrier or store</p>
        </div>
      </div>
    </header>
    <p id="connection-banner" class="banner" role="alert" hidden>
      No connection to the server. Trying again…
    </p>

    <main class="page-width">
      <section id="outbound-section" aria-labelledby="outbound-heading" hidden>
        <h2 id="outbound-heading">A business is calling you</h2>
        <ul id="outbound-calls" class="card list"></ul>
      </section>
      <div class="columns">
        <section class="hint-section" aria-labelledby="hint-heading">
          <h2 id="hint-heading">Try this</h2>
          <ol class="card steps">
            <li>Open the Deskbell app and sign in as Maya Chen.</li>
            <li>Call Harbor Plumbing’s Main line from this page.</li>
            <li>Press 1 during the greeting, then answer in the app.</li>
            <li>Switch to Text, send a text or a photo, and reply from the app’s Messages tab.</li>
          </ol>
        </section>

        <section class="phone-section" aria-labelledby="phone-heading">
          <h2 id="phone-heading">Outside Deskbell</h2>
          <div class="mode-switch" role="tablist" aria-labelledby="phone-heading">
            <button id="call-tab" role="tab" aria-controls="call-panel">
              <svg aria-hidden="true"><use href="/simulator/static/icons.svg#call" /></svg>
              Call
            </button>
            <button id="text-tab" role="tab" aria-controls="text-panel">
              <svg aria-hidden="true"><use href="/simulator/static/icons.svg#text" /></svg>
              Text
            </button>
            <button id="ports-tab" role="tab" aria-controls="ports-panel">
              <svg aria-hidden="true"><use href="/simulator/static/icons.svg#ports" /></svg>
              Ports
            </button>
            <button id="store-tab" role="tab" aria-controls="store-panel">
              <svg aria-hidden="true"><use href="/simulator/static/icons.svg#store" /></svg>
              Store
            </button>
          </div>
          <div id="call-panel" role="tabpanel" aria-labelledby="call-tab">
            <form id="dial-form" class="card stack" novalidate>
              <fieldset>
                <legend>Business number</legend>
                <div id="numbers" class="number-list"><p class="empty">Loading…</p></div>
              </fieldset>
              <label class="field">
                Your caller ID
                <input id="caller-id" autocomplete="off" aria-describedby="dial-error" />
              </label>
              <p id="dial-error" class="error" role="alert"></p>
              <div
                id="caller-presets"
                class="chips"
                role="group"
                aria-label="Caller ID presets"
              ></div>

              <button id="call-button" class="button answer" disabled>
                <svg aria-hidden="true"><use href="/simulator/static/icons.svg#call" /></svg>
                Call
              </button>
            </form>

            <div id="call-screen" class="call-screen" hidden>
              <div>
                <h3 id="call-title"></h3>
                <p id="call-subtitle" class="detail"></p>
              </div>
              <p id="call-status" class="call-status" role="status"></p>
              <div class="call-context">
                <ul id="menu-options" class="menu-options" aria-label="Menu options"></ul>
                <div id="voicemail-actions" class="voicemail-actions" hidden>
                  <button id="sample-button" class="button small glass">Sample voice</button>
                  <button id="microphone-button" class="button small glass">Microphone</button>
                </div>
                <p id="call-digits" class="call-digits"></p>
                <p id="call-error" class="call-error" role="alert"></p>
              </div>
              <div id="keypad" class="keypad" role="group" aria-label="Keypad"></div>
              <button id="hang-up-button" class="hang-up" aria-label="Hang up">
                <svg aria-hidden="true"><use href="/simulator/static/icons.svg#hang-up" /></svg>
              </button>
              <button id="new-call-button" class="button glass" hidden>New call</button>
            </div>
          </div>

          <div id="text-panel" class="messenger" role="tabpanel" aria-labelledby="text-tab" hidden>
            <div class="address-fields">
              <label for="text-recipient">To</label>
              <select id="text-recipient"></select>
              <label for="text-sender">From</label>
              <input
                id="text-sender"
                autocomplete="off"
                maxlength="40"
                placeholder="Number, short code or name"
              />
              <div id="sender-presets" class="chips" role="group" aria-label="Sender presets"></div>
            </div>
            <div class="thread-viewport" tabindex="0" role="log" aria-label="Texts">
              <ul id="thread" class="thread"></ul>
            </div>
            <form id="text-form" class="stack composer">
              <div id="keywords" class="chips" role="group" aria-label="Send a keyword"></div>
              <ul id="draft-files" class="chips" aria-label="Attached files"></ul>
              <p id="text-error" class="error" role="alert"></p>
              <div class="composer-row">
                <input id="file-input" type="file" multiple hidden />
                <button
                  id="attach-button"
                  type="button"
                  class="icon-button"
                  aria-label="Attach photos or files"
                >
                  <svg aria-hidden="true"><use href="/simulator/static/icons.svg#attach" /></svg>
                </button>
                <textarea
                  id="text-body"
                  rows="1"
                  aria-label="Text message"
                  placeholder="Text message"
                ></textarea>
                <button id="send-button" class="icon-button primary" aria-label="Send" disabled>
                  <svg aria-hidden="true"><use href="/simulator/static/icons.svg#send" /></svg>
                </button>
              </div>
            </form>
            <label class="field outcome-field">
              When a business texts you
              <select id="text-outcome">
                <option value="delivered">It’s delivered</option>
                <option value="no_receipt">It arrives with no receipt</option>
                <option value="landline">It fails: landline</option>
                <option value="carrier_blocked">It fails: carrier block</option>
                <option value="unreachable">It fails: unreachable</option>
              </select>
            </label>
          </div>

          <div id="ports-panel" role="tabpanel" aria-labelledby="ports-tab" hidden>
            <ul id="ports" class="stack" aria-label="Open ports"></ul>
            <p id="no-ports" class="card empty" hidden>
              No number is being ported. Choose “Port my number” in the app, then answer here as its
              carrier.
            </p>
          </div>

          <div id="store-panel" role="tabpanel" aria-labelledby="store-tab" hidden></div>
        </section>

        <div class="panels">
          <section aria-labelledby="codes-heading">
            <h2 id="codes-heading">Sign-in codes</h2>
            <ul id="sign-in-codes" class="card list"></ul>
          </section>

          <section aria-labelledby="pushes-heading">
            <h2 id="pushes-heading">Push notifications</h2>
            <ul id="pushes" class="card list"></ul>
          </section>

          <section aria-labelledby="faults-heading">
            <h2 id="faults-heading">Make the carrier fail</h2>
            <div class="card stack">
              <form id="fault-form" class="fault-form">
                <label class="field"
                  >Step
                  <select id="fault-method"></select
                ></label>
                <label class="field"
                  >Failure
                  <select id="fault-name"></select
                ></label>
                <button class="button tonal">Turn on</button>
              </form>
              <p id="fault-error" class="error" role="alert"></p>
              <ul id="faults" class="list fault-list" aria-label="Active failures"></ul>
            </div>
          </section>
        </div>
      </div>
    </main>
  </body>
</html>
