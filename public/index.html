<!doctype html>
<!-- Expo appends the phone's entry point to this page, so the preview has a page of its own. -->
<script>
  location.replace('/preview.html');
</script>
