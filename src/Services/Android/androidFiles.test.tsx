import { afterEach, describe, expect, jest, test } from "@jest/globals";
import { Directory, File, Paths } from "expo-file-system";
import { DAY_MS } from "../../Model/timeUnits.ts";
import { androidFileSharing } from "./androidFileSharing.ts";
import { androidFileTransfer, deleteExpiredTemporaryFiles } from "./androidFileTransfer.ts";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

afterEach(() => void jest.restoreAllMocks());

async function createDownload(name) {
  const uri = await androidFileTransfer.reserveTemporaryFile(name);
  await new File(uri).write("price list");
  return { uri, name, sizeBytes: 10 };
}

describe("temporary files", () => {
  test("a URI escapes every character that java.net.URI rejects", async () => {
    const uri = await androidFileTransfer.reserveTemporaryFile("photo[1] {a^b} #2 50%.jpg");

    expect(new File(uri).uri).toMatch(/\/photo%5B1%5D%20%7Ba%5Eb%7D%20%232%2050%25\.jpg$/);
  });

  test("a file is kept on the day of its download", async () => {
    const { uri } = await createDownload("prices.pdf");

    await deleteExpiredTemporaryFiles();

    expect(new File(uri).exists).toBe(true);
  });

  test("a file is deleted after a day, without another transfer", async () => {
    const { uri } = await createDownload("prices.pdf");
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + DAY_MS + 1);

    await deleteExpiredTemporaryFiles();

    expect(new File(uri).exists).toBe(false);
  });
});

describe("saving", () => {
  function pickDirectory(name) {
    const directory = new Directory(Paths.document, name);
    directory.create();
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(directory);
    return directory;
  }

  test("copies the content under the original name", async () => {
    const directory = pickDirectory("Saved");

    await androidFileSharing.saveFiles([await createDownload("prices.pdf")]);

    expect(await new File(directory, "prices.pdf").text()).toBe("price list");
  });

  test("leaves no file behind when the copy fails", async () => {
    const directory = pickDirectory("Failed");
    const download = await createDownload("prices.pdf");
    await androidFileTransfer.deleteTemporaryFile(download.uri);

    await expect(androidFileSharing.saveFiles([download])).rejects.toThrow();

    expect(directory.list()).toEqual([]);
  });
});
