import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** A compiled watch core behind the test driver protocol of docs/watch-protocol.md. */
export class CoreProcess {
  constructor([command, ...commandArguments]) {
    this.child = spawn(command, commandArguments, { stdio: ['pipe', 'pipe', 'inherit'] });
    this.responseLines = createInterface({ input: this.child.stdout })[Symbol.asyncIterator]();
    this.exitEvent = once(this.child, 'exit');
  }

  async sendRequest(request) {
    this.child.stdin.write(`${JSON.stringify(request)}\n`);
    const { done, value } = await this.responseLines.next();
    if (done) throw new Error(`The driver exited on input "${request.input}"`);
    return JSON.parse(value);
  }

  async stop() {
    this.child.stdin.end();
    await this.exitEvent;
  }
}
