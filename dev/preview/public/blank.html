<!doctype html>
<!-- Playwright opens this page to fill the origin's localStorage before the app starts. -->
<title>Lingban</title>
<link rel="icon" href="data:," />
