import { strict as assert } from "node:assert";
import { execSync } from "node:child_process";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { getPost } from "@gunbegun/domain/api/feed";
import { getConfig, getMusic } from "@gunbegun/domain/api/open";

import { openSite, type Site } from "../../apps/server/src/testing/site";
import { liveOneDay } from "../../apps/server/src/testing/stories";
import { bin, name, version } from "../../package.json";
import { announce, ROOT } from "../tools";
import { WEB_DIR } from "../web-build";

const npm = (command: string, cwd: string) =>
  execSync(`npm ${command}`, { cwd, stdio: ["ignore", "ignore", "inherit"] });

async function tryOut(site: Site): Promise<void> {
  const server = await site.start();
  const { student, post } = await liveOneDay(site, server.url);
  for (const { fileKey } of (await student.call(getConfig)).music) {
    await student.send(getMusic, { params: { fileKey } });
  }
  const page = await (await fetch(server.url)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page) ?? [];
  assert.ok((await fetch(`${server.url}${script}`)).ok, "The web app is not served.");

  assert.equal((await site.run(["backup", "backup.gz"])).status, 0);
  assert.equal((await server.kill("SIGTERM")).status, 0);
  const elsewhere = { DATA_DIR: "restored" };
  assert.equal((await site.run(["restore", "backup.gz"], elsewhere)).status, 0);
  const { url } = await site.start(elsewhere);
  assert.equal((await student.at(url).call(getPost, { params: { id: post.id } })).text, post.text);
}

/** Installs the package outside the checkout and runs it: the tarball, or with `git`, the commit. */
export async function run([source]: string[]): Promise<void> {
  const dir = await mkdtemp(join(tmpdir(), "gunbegun-package-"));
  const installed = join(dir, "node_modules", name);
  const webFiles = (root: string) => readdir(root, { recursive: true });
  try {
    announce("Installing the package in an empty folder");
    await writeFile(join(dir, "package.json"), "{}");
    if (source === "git") {
      npm(`install "git+${pathToFileURL(ROOT).href}"`, dir);
    } else {
      npm(`pack --loglevel=warn --pack-destination "${dir}"`, ROOT);
      npm(`install ./${name}-${version}.tgz`, dir);
      // npm leaves out some names by itself, and the web build's assets come close to them.
      assert.deepEqual(
        await webFiles(join(installed, "apps/mobile/dist/web")),
        await webFiles(WEB_DIR),
      );
    }
    const site = await openSite({}, [join(installed, bin["exam-planner"])]);
    await tryOut(site).finally(site.close);
    console.log("The installed package serves a student's day, and its backup restores.");
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}
