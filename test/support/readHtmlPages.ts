function getText(markup) {
  return markup
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the text of each page of a PDF's source, and the cell texts of its table rows. */
export function readHtmlPages(html) {
  return html.match(/<section.*?<\/section>/gs).map((page) => ({
    text: getText(page),
    rows: page.match(/<tr.*?<\/tr>/gs).map((row) => row.match(/<t[dh].*?<\/t[dh]>/gs).map(getText)),
  }));
}
