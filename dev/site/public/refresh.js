// Lists events as they are made, and loads the new embed after a code change.
setInterval(async () => {
  const reply = await fetch(location.href).catch(() => null);
  if (!reply?.ok) return;
  const latest = new DOMParser().parseFromString(
    await reply.text(),
    'text/html',
  );
  const [shown, listed] = [document, latest].map(page =>
    page.querySelector('nav'),
  );
  if (latest.body.dataset.edition !== document.body.dataset.edition) {
    location.reload();
  } else if (!shown.isEqualNode(listed)) {
    shown.replaceWith(listed);
  }
}, 2000);
