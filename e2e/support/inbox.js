import { expect } from "@playwright/test";

/** Reads the mail that the server's SMTP sink accepted. `link` is a mail's verdict link. */
export function createInbox(request, inboxUrl) {
  async function listMessages() {
    const response = await request.get(`${inboxUrl}/messages`, { failOnStatusCode: true });
    const messages = await response.json();
    return messages.map((message) => ({
      ...message,
      link: /https?:\/\/\S+\/verdict\/\S+/.exec(message.text)?.[0],
    }));
  }

  async function waitForMessage(address) {
    const findMessage = async () => (await listMessages()).find(({ to }) => to === address);
    await expect.poll(findMessage, { message: `a mail to ${address}` }).toBeDefined();
    return findMessage();
  }

  return { listMessages, waitForMessage };
}
