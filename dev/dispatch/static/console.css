:root {
  --primary: #213ea7;
  --primary-container: #eaeeff;
  --background: #f3f3f6;
  --text: #171c30;
  --muted: #555e74;
  --border: #e2e6ef;
  --error: #a22532;
  --error-container: #fbe9eb;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
h4,
p {
  margin: 0;
}
h1 {
  font-size: 20px;
}
h3 {
  font-size: 15px;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 16px;
  padding: 16px 24px;
  background: var(--primary);
  color: white;
}
header a {
  margin-left: auto;
  color: inherit;
  font-weight: 600;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 0 24px;
  max-width: 1400px;
  margin: auto;
  padding: 0 24px 48px;
}
main h2 {
  margin-top: 24px;
  color: var(--muted);
  font-size: 13px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.card {
  display: grid;
  gap: 6px;
  margin: 10px 0;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: white;
}
.heading,
.webhooks li {
  display: flex;
  align-items: center;
  gap: 6px;
}
.heading h3,
.webhooks code {
  flex: 1;
}
.detail {
  color: var(--muted);
  font-size: 13px;
}
.badge {
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--background);
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.badge:is(.available, .completed) {
  background: #e7f4ea;
  color: #176040;
}
.badge:is(.on_trip, .offered, .en_route_pickup, .arrived, .on_board) {
  background: var(--primary-container);
  color: var(--primary);
}
.badge:is(.deactivated, .deletion_requested, .cancelled, .no_show, .needs_review),
.error {
  background: var(--error-container);
  color: var(--error);
}
.error {
  padding: 10px 16px;
}
.message {
  display: grid;
  justify-self: start;
  max-width: 85%;
  padding: 6px 12px;
  border-radius: 12px;
  background: var(--background);
}
.message.driver {
  justify-self: end;
  background: var(--primary-container);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 4px;
}
button,
input,
select,
textarea {
  padding: 6px 12px;
  border: 1px solid #b9c0d0;
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
  font-size: 13px;
  font-weight: 600;
}
button:is(:hover, :disabled) {
  filter: brightness(0.92);
}
button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: white;
}
button.danger {
  color: var(--error);
}
dialog {
  width: 420px;
  padding: 24px;
  border: 0;
  border-radius: 18px;
  color: inherit;
}
dialog::backdrop {
  background: #171c3066;
}
form {
  display: grid;
  gap: 14px;
}
label {
  display: grid;
  gap: 4px;
}
#result {
  position: fixed;
  bottom: 24px;
  left: 50%;
  padding: 10px 18px;
  border-radius: 10px;
  background: var(--text);
  color: white;
  translate: -50%;
}
#result.error {
  background: var(--error);
}
#result:empty,
.error:empty {
  display: none;
}
