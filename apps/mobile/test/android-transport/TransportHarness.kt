import com.privateshop.modules.https.PinnedHttpsClient
import com.privateshop.modules.https.PinnedRequest
import com.privateshop.modules.https.TransportException
import java.io.File
import java.net.URLDecoder
import java.net.URLEncoder
import kotlin.system.exitProcess

private fun parseFields(text: String): Map<String, String> =
  text.split("&").filter(String::isNotEmpty).associate { field ->
    val (name, value) = field.split("=").map { URLDecoder.decode(it, "UTF-8") }
    name to value
  }

private fun parseRequest(line: String): PinnedRequest {
  val fields = parseFields(line)
  return PinnedRequest(
    url = fields.getValue("url"),
    certFingerprint = fields.getValue("certFingerprint"),
    method = fields.getValue("method"),
    headers = parseFields(fields.getValue("headers")),
    timeoutMs = fields.getValue("timeoutMs").toInt(),
    body = fields["body"],
    uploadFile = fields["uploadPath"]?.let(::File),
    downloadFile = fields["downloadPath"]?.let(::File),
  )
}

/** Reads one URL-encoded request per line, and prints its progress and outcome the same way. */
fun main() {
  val client = PinnedHttpsClient()
  for (line in generateSequence(::readlnOrNull)) {
    try {
      val response = client.sendRequest(parseRequest(line)) { println("fraction=$it") }
      println("status=${response.status}&body=${URLEncoder.encode(response.body, "UTF-8")}")
    } catch (error: TransportException) {
      println("errorCode=${error.code}")
    }
  }
  exitProcess(0)
}
