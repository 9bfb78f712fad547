import { PRIVACY_PATH } from '@troyline/domain/api/service';
import { compileTemplate, sendPage } from '../http/page';
import type { RouteContext, Server } from '../http/server';

const TITLE = 'Privacy policy';

// This describes the database, `deleteExpiredRows`, the logs and the app's storage `ENTRIES`.
// Update it when any of them changes.
const renderContent = compileTemplate(`
<h1>${TITLE}</h1>
<p>You can search, calculate and watch prices without an account. Troyline has no advertising,
  analytics or tracking.</p>
<p>For anything on this page, write to the operator of this service:
  <a href="mailto:<%= it.operatorEmail %>"><%= it.operatorEmail %></a>.</p>

<h2>What is stored, and who sees it</h2>
<p>The operator and the company that hosts the server can reach everything in this list. Other
  people see your data only where the list says so.</p>
<section class="card">
  <h3>Your account</h3>
  <p>Your phone number, region and currency, when you joined, and a record of each phone's sign-in.
    Your number and your sign-in code pass through the operator's text message provider.</p>
  <h3>Price lists</h3>
  <p>Their titles, catalysts, quantities and markdowns, and when you changed them. While you share a
    list, anyone with its link sees the title, catalysts, quantities and prices after markdown, but
    not your phone number.</p>
  <h3>Offers</h3>
  <p>The catalyst, quantity, note, time and status. The buyer you chose sees them, with your phone
    number.</p>
  <h3>A buyer profile</h3>
  <p>The company's name, region, address, map pin, phone number, website, discount, description and
    logo. These are public, in the app and on the web, while you are listed. The logo stays open to
    anyone who has its address. Your subscription's status and dates are stored too. No payment
    details are.</p>
  <h3>Requests for a sign-in code</h3>
  <p>The time, any wrong attempts, and a scrambled form of the phone number and of your internet
    address. They limit abuse, and are deleted after two days.</p>
</section>

<h2>What is sent but not stored</h2>
<p>The server answers your searches and sends the catalysts that you open or watch. It keeps no
  record of which they were. It counts requests by internet address, in memory. Its logs hold no
  phone number, internet address, search or location.</p>
<p>Location is optional. If you allow it, your phone works out your region itself, and sends its
  position, rounded to about a kilometre, to put the nearest buyers first. An exact position is
  stored only if you save it as a buyer profile's map pin.</p>
<p>Troyline reads only the photo that you pick as a logo, and removes the photo's hidden details,
  such as where it was taken.</p>

<h2>What your phone keeps</h2>
<p>Your watches, targets, paid amounts, recent searches, and calculator and chart settings are kept
  only on your phone. It also keeps your sign-in, your region and currency, changes and offers that
  the server has not confirmed, and copies of prices, catalysts and your lists for use without a
  signal.</p>
<p>Signing out removes your lists and offers from the phone. Watches and unsent changes to lists
  stay for your return. To remove everything, uninstall the app, or in a browser clear its site
  data.</p>

<h2 id="delete">How to delete it</h2>
<p>In the app, open Account and choose <strong>Delete account</strong>. Your account, price lists
  and their links, sent and received offers, buyer profile and logo are deleted at once. Without the
  app, write to the operator and give your phone number.</p>
<p>Until then they are kept. That includes lists and items that you deleted, so that your other
  phones learn of it. A sign-in ends after 90 days without use, and a logo that no profile uses is
  deleted within about a day. The operator's backups can hold a copy until they are replaced.</p>`);

export function registerPrivacyPage(server: Server, { settings }: RouteContext): void {
  const content = renderContent({ operatorEmail: settings.OPERATOR_EMAIL });
  server.route({
    method: 'GET',
    url: PRIVACY_PATH,
    schema: { summary: 'The privacy policy, as a web page' },
    handler: (_request, reply) => sendPage(reply, { title: TITLE, content }),
  });
}
